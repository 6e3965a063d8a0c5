import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CriteriaForm } from '@/components/profile/criteria-form';
import { OtherNumber } from '@/components/profile/other-number';
import { StepProgress } from '@/components/profile/step-progress';
import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { ActionButton } from '@/components/ui/action-button';
import { KeyboardFrame } from '@/components/ui/keyboard-frame';
import { TabPage } from '@/components/ui/tab-page';
import { markProfileSaved } from '@/lib/auth/session';
import { useBackButton } from '@/lib/device/use-back-button';
import { toCriteria, WIZARD_STEPS } from '@/lib/profile/profile-draft';
import { useDraftEditor } from '@/lib/profile/use-draft-editor';
import { useProfileSaving } from '@/lib/profile/use-profile';
import { useWizardProgress, type WizardProgress } from '@/lib/profile/use-wizard-progress';
import { removeSaved } from '@/lib/storage/saved-values';
import { SPACE } from '@/lib/theme/metrics';

export function WizardScreen(): ReactNode {
  const [progress, update] = useWizardProgress();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardFrame>
      <TabPage>
        {progress && (
          <>
            <StepProgress step={progress.step + 1} steps={WIZARD_STEPS.length} />
            <WizardStep key={progress.step} {...progress} update={update} />
            <View style={{ height: bottom }} />
          </>
        )}
      </TabPage>
    </KeyboardFrame>
  );
}

interface StepProps extends WizardProgress {
  update: (change: Partial<WizardProgress>) => void;
}

function WizardStep({ step, draft, update }: StepProps): ReactNode {
  const { t } = useTranslation();
  const editor = useDraftEditor(draft, (changed) => update({ draft: changed }));
  const saving = useProfileSaving(() => {
    markProfileSaved();
    void removeSaved('wizard');
  });
  const questions = WIZARD_STEPS[step] ?? [];
  const isLast = step === WIZARD_STEPS.length - 1;

  function goBack(): void {
    if (!saving.isPending) update({ step: step - 1 });
  }
  useBackButton(step > 0, goBack);

  function goOn(): void {
    if (!editor.check(questions)) return;
    const criteria = toCriteria(draft);
    if (!isLast) update({ step: step + 1 });
    else if (criteria) saving.mutate(criteria);
  }

  return (
    <CriteriaForm
      wording="ask"
      questions={questions}
      editor={editor}
      saveError={saving.error}
      buttons={
        <View style={styles.buttons}>
          {step > 0 && (
            <ActionButton
              kind="quiet"
              label={t('common.back')}
              disabled={saving.isPending}
              maxScale={BAR_TEXT_SCALE}
              style={styles.back}
              onPress={goBack}
            />
          )}
          <ActionButton
            label={t(isLast ? 'profile.finish' : 'profile.next')}
            busy={saving.isPending}
            maxScale={BAR_TEXT_SCALE}
            style={styles.forward}
            onPress={goOn}
          />
        </View>
      }
    >
      {step === 0 && <OtherNumber />}
    </CriteriaForm>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  back: { minWidth: '35%' },
  forward: { flex: 1 },
});
