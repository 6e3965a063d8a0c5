import type { SavedProfile } from '@tolotra/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { CriteriaForm } from '@/components/profile/criteria-form';
import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { KeyboardFrame } from '@/components/ui/keyboard-frame';
import { ProblemNotice } from '@/components/ui/problem-notice';
import { TabPage } from '@/components/ui/tab-page';
import { Waiting } from '@/components/ui/waiting';
import { useOfferActions } from '@/lib/offers/use-offer-actions';
import { ALL_QUESTIONS, toCriteria, type ProfileDraft } from '@/lib/profile/profile-draft';
import { useDraftEditor } from '@/lib/profile/use-draft-editor';
import { useProfileSaving, useSavedProfile } from '@/lib/profile/use-profile';
import { SPACE } from '@/lib/theme/metrics';

interface Props {
  onSaved: () => void;
}

export function ProfileTab({ onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useSavedProfile({ recheck: true });
  return (
    <KeyboardFrame>
      <TabPage heading={t('common.tabs.profile')}>
        {data ? (
          <SavedProfileForm saved={data} onSaved={onSaved} />
        ) : (
          <View style={{ padding: SPACE.md }}>
            {!error && <Waiting />}
            <ProblemNotice
              error={error}
              outcome={t('profile.notLoaded')}
              onRetry={() => void refetch()}
            />
          </View>
        )}
      </TabPage>
    </KeyboardFrame>
  );
}

function SavedProfileForm({ saved, onSaved }: Props & { saved: SavedProfile }): ReactNode {
  const { t } = useTranslation();
  const { restartFeed } = useOfferActions();
  const [edited, setEdited] = useState<ProfileDraft | null>(null);
  const draft = edited ?? { ...saved, typedSkill: '' };
  const saving = useProfileSaving(() => {
    setEdited(null);
    restartFeed();
    onSaved();
  });
  // The form holds still while it is saved, so that what it shows is what was sent.
  const editor = useDraftEditor(draft, (changed) => saving.isPending || setEdited(changed));

  function save(): void {
    Keyboard.dismiss();
    const criteria = toCriteria(draft);
    if (editor.check(ALL_QUESTIONS) && criteria) saving.mutate(criteria);
  }

  return (
    <CriteriaForm
      wording="name"
      questions={ALL_QUESTIONS}
      editor={editor}
      saveError={saving.error}
      buttons={
        <>
          {edited && saving.error === null && (
            <AppText variant="label" colour="secondary" centred maxScale={BAR_TEXT_SCALE}>
              {t('profile.unsaved')}
            </AppText>
          )}
          <ActionButton
            label={t('profile.save')}
            busy={saving.isPending}
            maxScale={BAR_TEXT_SCALE}
            onPress={save}
          />
        </>
      }
    />
  );
}
