import { MAX_PROFILE_SECTORS } from '@tolotra/shared';
import { useState } from 'react';

import { addTypedSkills, isAnswered, type ProfileDraft, type Question } from './profile-draft';

export interface DraftEditor {
  draft: ProfileDraft;
  change: (answers: Partial<ProfileDraft>) => void;
  /** Adds the typed skills, and returns whether the questions are all answered. */
  check: (questions: readonly Question[]) => boolean;
  /** The questions that failed the last check. A new list each time. */
  failed: readonly Question[];
  isMissing: (question: Question) => boolean;
  /** The last change was refused, for one sector too many. */
  sectorRefused: boolean;
}

/** A missing answer is pointed out only after a check, and until it is given. */
export function useDraftEditor(
  draft: ProfileDraft,
  setDraft: (draft: ProfileDraft) => void,
): DraftEditor {
  const [failed, setFailed] = useState<Question[]>([]);
  const [sectorRefused, setSectorRefused] = useState(false);

  return {
    draft,
    failed,
    sectorRefused,
    change(answers) {
      const changed = { ...draft, ...answers };
      const refused = changed.sectors.length > MAX_PROFILE_SECTORS;
      setSectorRefused(refused);
      if (!refused) setDraft(changed);
    },
    check(questions) {
      const faulty = questions.filter((question) => !isAnswered(draft, question));
      setDraft(addTypedSkills(draft));
      setSectorRefused(false);
      setFailed(faulty);
      return faulty.length === 0;
    },
    isMissing: (question) => failed.includes(question) && !addTypedSkills(draft)[question]?.length,
  };
}
