import { useEffect, useState } from 'react';

import { readSaved, writeSaved } from '@/lib/storage/saved-values';

import { EMPTY_DRAFT, type ProfileDraft } from './profile-draft';

export interface WizardProgress {
  step: number;
  draft: ProfileDraft;
}

const START: WizardProgress = { step: 0, draft: EMPTY_DRAFT };

/** The wizard's step and answers, kept on the phone. Null until they have been read. */
export function useWizardProgress(): [
  WizardProgress | null,
  (change: Partial<WizardProgress>) => void,
] {
  const [progress, setProgress] = useState<WizardProgress | null>(null);

  useEffect(() => {
    void readSaved<WizardProgress>('wizard').then((saved) => setProgress(saved ?? START));
  }, []);

  useEffect(() => {
    if (progress) void writeSaved('wizard', progress);
  }, [progress]);

  return [progress, (change) => setProgress((before) => before && { ...before, ...change })];
}
