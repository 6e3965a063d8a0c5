import { MAX_PROFILE_SECTORS, MAX_PROFILE_SKILLS } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar, BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { Notice } from '@/components/ui/notice';
import { ProblemNotice } from '@/components/ui/problem-notice';
import type { Question } from '@/lib/profile/profile-draft';
import type { DraftEditor } from '@/lib/profile/use-draft-editor';
import { useQuestionScroll } from '@/lib/profile/use-question-scroll';
import { SPACE } from '@/lib/theme/metrics';

import { AvailabilityAnswer, ContractsAnswer, GoalAnswer, SectorsAnswer } from './choice-answers';
import { CityAnswer } from './city-answer';
import { SkillsAnswer } from './skills-answer';

const ANSWERS = {
  goal: GoalAnswer,
  sectors: SectorsAnswer,
  skills: SkillsAnswer,
  city: CityAnswer,
  contractTypes: ContractsAnswer,
  availability: AvailabilityAnswer,
};

const LIMITS = {
  maxSectors: MAX_PROFILE_SECTORS,
  maxSkills: MAX_PROFILE_SKILLS,
};

interface Props {
  questions: readonly Question[];
  editor: DraftEditor;
  /** The wizard asks each question as the page's heading; Profile names it as a section. */
  wording: 'ask' | 'name';
  saveError: Error | null;
  buttons: ReactNode;
  /** Shown after the questions. */
  children?: ReactNode;
}

/** The profile's questions over a pinned bar: one step of the wizard, or the whole Profile tab. */
export function CriteriaForm({
  questions,
  editor,
  wording,
  saveError,
  buttons,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, change, failed, isMissing, sectorRefused } = editor;
  const { scroll, content, place, typingIn, keepTypingInView } = useQuestionScroll(failed);
  const counts = { ...LIMITS, sectors: draft.sectors.length, skills: draft.skills.length };
  const asks = wording === 'ask';

  return (
    <>
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" onLayout={keepTypingInView}>
        <View ref={content} collapsable={false} style={styles.content}>
          {questions.map((question) => {
            const Answer = ANSWERS[question];
            const label = t(`profile.questions.${question}.name`);
            const error = isMissing(question) ? t(`profile.faults.${question}`) : undefined;
            return (
              <View key={question} style={styles.question} ref={place(question)}>
                <View style={styles.words}>
                  <AppText
                    variant={asks ? 'heading' : 'title'}
                    role="heading"
                    aria-level={asks ? 1 : 2}
                    maxScale={asks ? BAR_TEXT_SCALE : undefined}
                  >
                    {t(`profile.questions.${question}.${wording}`)}
                  </AppText>
                  <AppText variant="support" colour="secondary">
                    {t(`profile.questions.${question}.hint`, counts)}
                  </AppText>
                  <FieldError message={error} />
                </View>
                <Answer label={label} draft={draft} change={change} typing={typingIn(question)} />
              </View>
            );
          })}
          {children}
        </View>
      </ScrollView>
      <ActionBar>
        {sectorRefused ? (
          <Notice
            tone="caution"
            message={t('profile.tooManySectors', LIMITS)}
            maxScale={BAR_TEXT_SCALE}
          />
        ) : (
          <ProblemNotice
            error={saveError}
            outcome={t('profile.notSaved')}
            maxScale={BAR_TEXT_SCALE}
          />
        )}
        {buttons}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xl, padding: SPACE.md, paddingBottom: SPACE.lg },
  question: { gap: SPACE.md },
  words: { gap: SPACE.xs },
});
