import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneFields } from '@/components/sign-in/phone-fields';
import { StepFrame } from '@/components/sign-in/step-frame';
import { WaitButton } from '@/components/sign-in/wait-button';
import { Notice } from '@/components/ui/notice';
import { checkEntry } from '@/lib/auth/phone-entry';
import { useSession } from '@/lib/auth/session';
import { sendCode } from '@/lib/auth/sign-in-flow';
import { lockWait, useSignIn } from '@/lib/auth/sign-in-store';
import { useFailureMessage } from '@/lib/auth/use-failure-message';

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const endedBy = useSession((session) => session.endedBy);
  const failure = useFailureMessage(signIn.failure);
  const send = (): void => void sendCode();
  return (
    <StepFrame heading={t('signIn.phone.heading')} intro={t('signIn.phone.intro')}>
      {endedBy && <Notice message={t(`signIn.ended.${endedBy}`)} />}
      <PhoneFields quiet={failure !== undefined} onSubmit={send} />
      {failure && <Notice tone="caution" message={failure} />}
      <WaitButton
        label={t('signIn.phone.send')}
        wait={lockWait(signIn)}
        waitingLabel={(seconds) => t('signIn.phone.sendIn', { seconds })}
        disabled={!checkEntry(signIn.entry).valid}
        busy={signIn.busy === 'sending'}
        onPress={send}
      />
    </StepFrame>
  );
}
