import type { ReactNode } from 'react';

import { useAnnouncement } from '@/lib/device/use-announcement';

import { AppText } from './app-text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="support" colour="negative" role="alert">
      {message}
    </AppText>
  );
}
