import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACE } from '@/lib/theme/metrics';

interface Props {
  heading: string;
  children: ReactNode;
}

export function SettingsSection({ heading, children }: Props): ReactNode {
  return (
    <View style={{ gap: SPACE.sm }}>
      <AppText variant="title" role="heading" aria-level={2}>
        {heading}
      </AppText>
      {children}
    </View>
  );
}
