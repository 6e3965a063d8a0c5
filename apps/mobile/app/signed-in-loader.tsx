import { type ComponentType, lazy, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TroubleScreen } from '@/components/sign-in/trouble-screen';
import { usePalette } from '@/lib/theme/palette';

type Loaded = { default: ComponentType<{ onRetry: () => void }> };

function NotLoaded({ onRetry }: { onRetry: () => void }): ReactNode {
  return <TroubleScreen trouble="notLoaded" onRetry={onRetry} />;
}

/** On the web this is a download of its own, which keeps the first screen quick. */
export async function loadSignedInApp(): Promise<Loaded> {
  try {
    return await import('./signed-in-app');
  } catch (error) {
    console.warn('The rest of the app could not be loaded', error);
    return { default: NotLoaded };
  }
}

export function SignedInLoader(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  // A lazy component keeps its first result, so each try needs a new one.
  const [SignedInApp, setSignedInApp] = useState(() => lazy(loadSignedInApp));
  return (
    <Suspense
      fallback={
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={palette.action}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <SignedInApp onRetry={() => setSignedInApp(lazy(loadSignedInApp))} />
    </Suspense>
  );
}
