import { MAX_PROFILE_SKILLS, MAX_SKILL_CHARS } from '@tolotra/shared';
import { suggestSkills } from '@tolotra/shared/vocabulary/skills';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ChipGroup, ChoiceChip } from '@/components/ui/choice-chip';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { LabelledInput } from '@/components/ui/labelled-input';
import {
  addTypedSkills,
  findTypedSkillFault,
  toggled,
  typeSkills,
} from '@/lib/profile/profile-draft';
import { SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import type { AnswerProps } from './answer-props';

/** Few enough that the tags beneath stay in sight. */
const SUGGESTIONS_WHILE_TYPING = 4;
const LIMITS = { maxSkills: MAX_PROFILE_SKILLS, maxLetters: MAX_SKILL_CHARS };

export function SkillsAnswer({ label, draft, change, typing }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { skills, typedSkill, sectors } = draft;
  const isTyping = typedSkill.trim() !== '';
  const fault = findTypedSkillFault(draft);
  const addTyped = (): void => change(addTypedSkills(draft));
  const suggested =
    skills.length < MAX_PROFILE_SKILLS ? suggestSkills(typedSkill, sectors, skills) : [];

  const suggestions = suggested.length > 0 && (
    <View style={styles.suggestions}>
      <AppText variant="label" colour="secondary">
        {t('profile.suggestions')}
      </AppText>
      <ChipGroup aria-label={t('profile.suggestions')}>
        {suggested.slice(0, isTyping ? SUGGESTIONS_WHILE_TYPING : undefined).map((skill) => (
          <ChoiceChip
            key={skill}
            icon="add"
            label={skill}
            onPress={() => change(addTypedSkills({ ...draft, typedSkill: skill }))}
          />
        ))}
      </ChipGroup>
    </View>
  );

  return (
    <View style={styles.answer}>
      <View style={styles.entry}>
        <LabelledInput
          label={t('profile.skillBox')}
          placeholder={t('profile.skillExample')}
          value={typedSkill}
          invalid={fault !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          // The web build knows only this older name for keeping the focus.
          blurOnSubmit={false}
          frameStyle={styles.box}
          onChangeText={(text) => change(typeSkills(draft, text))}
          onSubmitEditing={addTyped}
          {...typing}
        />
        <IconButton
          icon="add"
          colour="onAction"
          label={t('profile.addSkill')}
          disabled={!isTyping}
          style={styles.add}
          onPress={addTyped}
        />
      </View>
      <FieldError message={fault && t(`profile.faults.${fault}`, LIMITS)} />
      {/* Under the tags, the keyboard would hide what fits the letters typed. */}
      {isTyping && suggestions}
      {skills.length > 0 && (
        <ChipGroup aria-label={label}>
          {skills.map((skill) => (
            <ChoiceChip
              key={skill}
              chosen
              icon="close"
              label={skill}
              aria-label={t('profile.removeSkill', { skill })}
              onPress={() => change({ skills: toggled(skills, skill) })}
            />
          ))}
        </ChipGroup>
      )}
      {!isTyping && suggestions}
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  answer: { gap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  box: { flex: 1 },
  add: { width: 52, height: 52, backgroundColor: palette.action },
  suggestions: { gap: SPACE.sm },
}));
