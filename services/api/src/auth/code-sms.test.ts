import { LANGUAGES } from '@tolotra/shared';
import { expect, it } from 'vitest';
import type { Settings } from '../config/settings.ts';
import { codeSms } from './code-sms.ts';
import { Keyring } from './keyring.ts';

it.for(LANGUAGES)('the SMS in %s leads with the code and fits one GSM-7 segment', (language) => {
  // These characters are all in GSM-7's basic table, and none is a second number.
  expect(codeSms('012345', language)).toMatch(/^012345 [A-Za-z .,'-]{1,153}$/);
});

const keyring = (settings: Partial<Settings>) => new Keyring(settings as Settings);

it('codes spread evenly over all six digits, leading zeros included', () => {
  const ours = keyring({ appSecret: 'one secret' });
  const codes = Array.from({ length: 20_000 }, (_, nonce) => ours.codeOf(String(nonce)));
  expect(codes.every((code) => /^\d{6}$/.test(code))).toBe(true);
  for (let place = 0; place < 6; place++) {
    for (const digit of '0123456789') {
      const share = codes.filter((code) => code[place] === digit).length / codes.length;
      expect(Math.abs(share - 0.1)).toBeLessThan(0.01);
    }
  }
});

it('a stored nonce gives no code without the secret', () => {
  expect(keyring({ appSecret: 'one' }).codeOf('n')).not.toBe(
    keyring({ appSecret: 'two' }).codeOf('n'),
  );
});

it('a local server can fix the code', () => {
  expect(keyring({ appSecret: 'one', smsFixedCode: '000111' }).codeOf('n')).toBe('000111');
});
