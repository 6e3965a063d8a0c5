import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { TabBar, type TabName } from '@/components/ui/tab-bar';
import { markTutorialDone, useSession } from '@/lib/auth/session';
import { useFavourites } from '@/lib/offers/use-favourites';
import { useOfferActions } from '@/lib/offers/use-offer-actions';
import { usePush } from '@/lib/push/use-push';
import { usePalette } from '@/lib/theme/palette';

import { FavouritesTab } from './favourites-tab';
import { FeedTab } from './feed-tab';
import { ProfileTab } from './profile-tab';
import { SettingsTab } from './settings-tab';

type TabRoutes = Record<TabName, undefined>;
const Tab = createBottomTabNavigator<TabRoutes>();

function Scene({ children }: { children: (visible: boolean) => ReactNode }): ReactNode {
  const visible = useIsFocused();
  return <View style={[styles.scene, !visible && styles.away]}>{children(visible)}</View>;
}

export function Tabs(): ReactNode {
  const navigation = useNavigationContainerRef<TabRoutes>();
  const { page } = usePalette();
  const { refreshFeed } = useOfferActions();
  const tutorialDone = useSession((session) => session.account?.tutorialDone !== false);
  const [replaying, setReplaying] = useState(false);
  // A new key takes the Feed tab back to its deck, whatever it was showing.
  const [feedKey, setFeedKey] = useState(0);
  const teaching = replaying || !tutorialDone;

  function showDeck(): void {
    setFeedKey((key) => key + 1);
    navigation.navigate('feed');
  }

  // Loaded before their tab is opened, so that they are there offline.
  useFavourites(false);
  usePush(() => {
    refreshFeed();
    showDeck();
  });

  const scenes: Record<TabName, (visible: boolean) => ReactNode> = {
    feed: (visible) => (
      <FeedTab
        key={feedKey}
        visible={visible}
        teaching={teaching}
        onTaught={() => {
          setReplaying(false);
          markTutorialDone();
        }}
        onWiden={() => navigation.navigate('profile')}
        onSeeFavourites={() => navigation.navigate('favourites')}
      />
    ),
    favourites: (visible) => <FavouritesTab visible={visible} />,
    profile: () => <ProfileTab onSaved={showDeck} />,
    settings: () => (
      <SettingsTab
        onReplayTutorial={() => {
          setReplaying(true);
          showDeck();
        }}
      />
    ),
  };

  return (
    <NavigationContainer ref={navigation} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: page } }}
        tabBar={(bar) => <TabBar {...bar} dimmed={teaching && bar.state.index === 0} />}
      >
        {Object.entries(scenes).map(([name, scene]) => (
          <Tab.Screen key={name} name={name as TabName}>
            {() => <Scene>{scene}</Scene>}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden' },
  // A browser's Tab key would still reach a scene that is only covered.
  away: Platform.OS === 'web' ? { display: 'none' } : {},
});
