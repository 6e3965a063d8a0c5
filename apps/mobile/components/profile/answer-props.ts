import type { TextInputProps } from 'react-native';

import type { ProfileDraft } from '@/lib/profile/profile-draft';

/** What the form gives the controls of each question. */
export interface AnswerProps {
  label: string;
  draft: ProfileDraft;
  change: (answers: Partial<ProfileDraft>) => void;
  /** For a text box, so that the form keeps it and its suggestions above the keyboard. */
  typing: Pick<TextInputProps, 'onFocus' | 'onBlur'>;
}
