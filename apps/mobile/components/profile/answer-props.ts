import type { ProfileDraft } from '@/lib/profile/profile-draft';
import type { TypingProps } from '@/lib/profile/use-question-scroll';

/** What the form gives the controls of each question. */
export interface AnswerProps {
  label: string;
  draft: ProfileDraft;
  change: (answers: Partial<ProfileDraft>) => void;
  typing: TypingProps;
}
