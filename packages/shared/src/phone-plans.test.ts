import { getCountries, getCountryCallingCode, Metadata } from 'libphonenumber-js';
import { expect, test } from 'vitest';

const HEADER = `// Generated from libphonenumber-js (MIT; its data is Google's, Apache-2.0), which would add over
// 150 kB to the app. After upgrading it, run \`pnpm --filter @tolotra/shared test --update\`.

/** For each calling code: its trunk prefix, and the possible lengths of a national number. */
export const PHONE_PLANS: Record<string, [trunk: string, lengths: number[]]> = {
`;

test('the table of phone plans is in step with libphonenumber', async () => {
  const metadata = new Metadata();
  const codes = [...new Set(getCountries().map((country) => getCountryCallingCode(country)))];
  const rows = codes
    .sort((a, b) => a - b)
    .map((code) => {
      metadata.selectNumberingPlan(code);
      const plan = metadata.numberingPlan;
      return `  ${code}: ['${plan.nationalPrefix() || ''}', [${plan.possibleLengths().join(', ')}]],\n`;
    });

  await expect(`${HEADER}${rows.join('')}};\n`).toMatchFileSnapshot('./phone-plans.ts');
});
