import { SMS_CODE_DIGITS } from '@tolotra/shared';

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d(?:[\\s-]?\\d){${SMS_CODE_DIGITS - 1}})(?!\\d)`);

function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

/** What was put into `before`, wherever the caret stood. Empty if the text was replaced. */
function insertedText(before: string, after: string): string {
  for (let caret = before.length; caret >= 0; caret -= 1) {
    const tail = before.slice(caret);
    if (after.startsWith(before.slice(0, caret)) && after.endsWith(tail)) {
      return after.slice(caret, after.length - tail.length);
    }
  }
  return '';
}

/** The digits to show once the field's text has changed. A pasted code replaces a half-typed one. */
export function readCodeText(before: string, after: string): string {
  const whole = WHOLE_CODE.exec(insertedText(before, after)) ?? WHOLE_CODE.exec(after);
  return digitsOf(whole?.[1] ?? after).slice(0, SMS_CODE_DIGITS);
}
