import { AVAILABILITIES, CONTRACT_TYPES, GOALS, SECTORS } from '@tolotra/shared';
import { SECTOR_LABELS } from '@tolotra/shared/vocabulary/sector-labels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChip } from '@/components/ui/choice-chip';
import { RadioTiles } from '@/components/ui/radio-tiles';
import { useLanguage } from '@/lib/i18n/i18n';
import { toggled } from '@/lib/profile/profile-draft';

import type { AnswerProps } from './answer-props';

const GOAL_ICONS = {
  first_job: 'school-outline',
  new_job: 'briefcase-outline',
  reconversion: 'compass-outline',
  missions: 'flash-outline',
} as const;

export function GoalAnswer({ label, draft, change }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RadioTiles
      label={label}
      values={GOALS}
      chosen={draft.goal}
      describe={(goal) => ({ label: t(`profile.goals.${goal}`), icon: GOAL_ICONS[goal] })}
      onChoose={(goal) => change({ goal })}
    />
  );
}

export function SectorsAnswer({ label, draft, change }: AnswerProps): ReactNode {
  const names = SECTOR_LABELS[useLanguage()];
  const sorted = [...SECTORS].sort((a, b) => names[a].localeCompare(names[b]));
  return (
    <ChipGroup aria-label={label}>
      {sorted.map((sector) => (
        <ChoiceChip
          key={sector}
          role="checkbox"
          label={names[sector]}
          chosen={draft.sectors.includes(sector)}
          onPress={() => change({ sectors: toggled(draft.sectors, sector) })}
        />
      ))}
    </ChipGroup>
  );
}

export function ContractsAnswer({ label, draft, change }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup aria-label={label}>
      {CONTRACT_TYPES.map((contract) => (
        <ChoiceChip
          key={contract}
          role="checkbox"
          label={t(`profile.contracts.${contract}`)}
          chosen={draft.contractTypes.includes(contract)}
          onPress={() => change({ contractTypes: toggled(draft.contractTypes, contract) })}
        />
      ))}
    </ChipGroup>
  );
}

export function AvailabilityAnswer({ label, draft, change }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RadioTiles
      label={label}
      values={AVAILABILITIES}
      chosen={draft.availability}
      describe={(availability) => ({ label: t(`profile.availabilities.${availability}`) })}
      onChoose={(availability) => change({ availability })}
    />
  );
}
