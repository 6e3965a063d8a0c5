import { MAX_SCORE, type NotificationChoices } from '@tolotra/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { AppText } from '@/components/ui/app-text';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProblemNotice } from '@/components/ui/problem-notice';
import { useChoiceSaving } from '@/lib/push/use-notification-choices';

import { NumberStepper } from './number-stepper';

const SCORE_STEP = 5;
const CLOCK_PARTS = [
  { name: 'hour', step: 1, wrapsAt: 24 },
  { name: 'minute', step: 5, wrapsAt: 60 },
] as const;

interface Props {
  saved: NotificationChoices;
  onClose: () => void;
}

interface SavingProps extends Props {
  heading: string;
  change: Partial<NotificationChoices>;
  children: ReactNode;
}

function SavingDialog({ saved, change, onClose, ...dialog }: SavingProps): ReactNode {
  const { t } = useTranslation();
  const saving = useChoiceSaving(saved);
  return (
    <ConfirmDialog
      confirmLabel={t('settings.save')}
      busy={saving.isPending}
      problem={
        <ProblemNotice
          error={saving.error}
          outcome={t('settings.notSaved')}
          maxScale={BAR_TEXT_SCALE}
        />
      }
      onConfirm={() => saving.mutate(change, { onSuccess: onClose })}
      onCancel={onClose}
      {...dialog}
    />
  );
}

export function SummaryTimeDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  const [hour = '', minute = ''] = props.saved.dailyTime.split(':');
  const [time, setTime] = useState({ hour, minute });
  return (
    <SavingDialog
      heading={t('settings.time')}
      change={{ dailyTime: `${time.hour}:${time.minute}` }}
      {...props}
    >
      {CLOCK_PARTS.map(({ name, step, wrapsAt }) => {
        const move = (by: number): void => {
          const moved = (Number(time[name]) + by + wrapsAt) % wrapsAt;
          setTime({ ...time, [name]: String(moved).padStart(2, '0') });
        };
        return (
          <NumberStepper
            key={name}
            name={t(`settings.${name}`)}
            shown={time[name]}
            onDecrease={() => move(-step)}
            onIncrease={() => move(step)}
          />
        );
      })}
    </SavingDialog>
  );
}

export function MinimumScoreDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  const [score, setScore] = useState(props.saved.minScore);
  const move = (by: number): void => setScore(Math.max(0, Math.min(MAX_SCORE, score + by)));
  return (
    <SavingDialog heading={t('settings.minScore')} change={{ minScore: score }} {...props}>
      <NumberStepper
        name={t('settings.score')}
        shown={t('offer.percent', { score })}
        onDecrease={score > 0 ? () => move(-SCORE_STEP) : undefined}
        onIncrease={score < MAX_SCORE ? () => move(SCORE_STEP) : undefined}
      />
      <AppText variant="support" colour="secondary">
        {t('settings.minScoreHelp')}
      </AppText>
    </SavingDialog>
  );
}
