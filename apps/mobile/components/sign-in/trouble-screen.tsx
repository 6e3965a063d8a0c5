import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { EmptyPanel } from '@/components/ui/empty-panel';
import { Logo } from '@/components/ui/logo';
import { COLUMN, SPACE } from '@/lib/theme/metrics';

interface Props {
  trouble: 'crashed' | 'notLoaded' | 'noAddress';
  onRetry?: () => void;
}

const ICONS: Record<Props['trouble'], ComponentProps<typeof EmptyPanel>['icon']> = {
  crashed: 'alert-circle-outline',
  notLoaded: 'cloud-offline-outline',
  noAddress: 'lock-closed-outline',
};

/** Stands in for the whole app when it cannot run. */
export function TroubleScreen({ trouble, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView role="main" contentContainerStyle={styles.centre}>
      <View role="heading" aria-level={1} style={styles.logo}>
        <Logo />
      </View>
      <EmptyPanel
        icon={ICONS[trouble]}
        heading={t(`signIn.trouble.${trouble}.heading`)}
        help={t(`signIn.trouble.${trouble}.help`)}
      >
        {onRetry && <ActionButton label={t('common.retry')} onPress={onRetry} />}
      </EmptyPanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center', marginBottom: SPACE.lg },
  centre: { ...COLUMN, flexGrow: 1, justifyContent: 'center', padding: SPACE.md },
});
