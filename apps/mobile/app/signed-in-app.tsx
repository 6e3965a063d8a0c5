import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSession } from '@/lib/auth/session';
import { openUserData, UserDataContext, type UserData } from '@/lib/offers/user-data';

import { Tabs } from './tabs';
import { WizardScreen } from './wizard-screen';

export default function SignedInApp(): ReactNode {
  const userId = useSession((session) => session.account?.id);
  const hasProfile = useSession((session) => session.hasProfile);
  const [data, setData] = useState<UserData | null>(null);

  useEffect(() => {
    if (!userId) return;
    const opening = openUserData(userId);
    void opening.then(setData);
    return () => void opening.then((opened) => opened.close());
  }, [userId]);

  // Nothing can be swiped before the saved queue has been read, so nothing can overwrite it.
  if (!data) return null;
  return (
    <UserDataContext value={data}>
      <QueryClientProvider client={data.client}>
        <GestureHandlerRootView>{hasProfile ? <Tabs /> : <WizardScreen />}</GestureHandlerRootView>
      </QueryClientProvider>
    </UserDataContext>
  );
}
