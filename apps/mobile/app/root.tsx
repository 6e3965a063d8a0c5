import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TroubleScreen } from '@/components/sign-in/trouble-screen';
import { SERVER_ADDRESS } from '@/lib/api/address';
import { watchConnection } from '@/lib/api/health-probe';
import { useSession } from '@/lib/auth/session';
import { useSignIn } from '@/lib/auth/sign-in-store';
import { followOtherTabs, restoreFromPhone } from '@/lib/auth/start-up';
import { usePalette } from '@/lib/theme/palette';
import { useTypeface } from '@/lib/theme/typography';
import { CodeScreen } from './code-screen';
import { CrashGuard } from './crash-guard';
import { LanguageScreen } from './language-screen';
import { PhoneScreen } from './phone-screen';
import { loadSignedInApp, SignedInLoader } from './signed-in-loader';

function CurrentScreen(): ReactNode {
  const userId = useSession((session) => session.account?.id);
  const step = useSignIn((signIn) => signIn.step);
  const sent = useSignIn((signIn) => signIn.sent);

  // The wait for the SMS is time enough to download what comes after it.
  useEffect(() => {
    if (step === 'code') void loadSignedInApp();
  }, [step]);

  if (SERVER_ADDRESS === null) return <TroubleScreen trouble="noAddress" />;
  if (userId) return <SignedInLoader key={userId} />;
  if (step === 'language') return <LanguageScreen />;
  return step === 'code' && sent ? <CodeScreen sent={sent} /> : <PhoneScreen />;
}

export function TolotraApp(): ReactNode {
  const palette = usePalette();
  const [isRestored, setRestored] = useState(false);
  const isReady = useTypeface() && isRestored;

  useEffect(() => void restoreFromPhone().finally(() => setRestored(true)), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => followOtherTabs(), []);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <View style={{ flex: 1, backgroundColor: palette.page }}>
        <CrashGuard>{isReady && <CurrentScreen />}</CrashGuard>
      </View>
    </SafeAreaProvider>
  );
}
