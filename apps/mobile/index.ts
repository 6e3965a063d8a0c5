import '@/lib/i18n/i18n';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { TolotraApp } from '@/app/root';

// The splash stays until the saved state is read, so a signed-in user never glimpses Sign-in.
void preventAutoHideAsync();
registerRootComponent(TolotraApp);
