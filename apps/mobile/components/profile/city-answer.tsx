import { searchCities } from '@tolotra/shared/vocabulary/cities';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ChipGroup, ChoiceChip } from '@/components/ui/choice-chip';
import { ChoiceTile } from '@/components/ui/choice-tile';
import { LabelledInput } from '@/components/ui/labelled-input';
import { SPACE } from '@/lib/theme/metrics';

import type { AnswerProps } from './answer-props';

const SHORT_LIST_CITIES = 5;

export function CityAnswer({ label, draft, change, typing }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const found = searchCities(query);
  const listed = showsAll ? found : found.slice(0, SHORT_LIST_CITIES);
  const shown = draft.city && !listed.includes(draft.city) ? [draft.city, ...listed] : listed;

  function choose(city: string | undefined): void {
    if (city) change({ city });
    Keyboard.dismiss();
  }

  return (
    <View style={{ gap: SPACE.md }}>
      <LabelledInput
        label={t('profile.cityBox')}
        value={query}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setQuery}
        onSubmitEditing={() => choose(query.trim() === '' ? undefined : found[0])}
        {...typing}
      />
      {found.length === 0 && (
        <AppText variant="support" colour="secondary" role="alert">
          {t('profile.noSuchCity')}
        </AppText>
      )}
      {shown.length > 0 && (
        <ChipGroup role="radiogroup" aria-label={label}>
          {shown.map((city) => (
            <ChoiceChip
              key={city}
              role="radio"
              label={city}
              chosen={city === draft.city}
              onPress={() => choose(city)}
            />
          ))}
          {listed.length < found.length && (
            <ChoiceChip
              icon="chevron-down"
              label={t('profile.moreCities')}
              onPress={() => setShowsAll(true)}
            />
          )}
        </ChipGroup>
      )}
      <ChoiceTile
        role="checkbox"
        icon="laptop-outline"
        label={t('profile.remote')}
        chosen={draft.remoteOk}
        onPress={() => change({ remoteOk: !draft.remoteOk })}
      />
    </View>
  );
}
