import { expect, it } from 'vitest';
import { redact, RedactingLogger } from './redacting-logger.ts';

it.for([
  ['code 012345 is wrong', 'code [hidden] is wrong'],
  ['Key (phone)=(+261341234567) exists', 'Key (phone)=(+[hidden]) exists'],
  ['to 034 12 345 67', 'to [hidden]'],
  ['sendsms?username=u&password=hunter2&from=T', 'sendsms?username=u&password=[hidden]&from=T'],
  ['postgresql://tolotra:hunter2@db:5432/x', 'postgresql://tolotra:[hidden]@db:5432/x'],
  ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.t3eJQGzIPLjKvG-LO1g', 'Bearer [hidden]'],
  ['refused with status 403 on 127.0.0.1:13013', 'refused with status 403 on 127.0.0.1:13013'],
] as const)('turns "%s" into "%s"', ([text, safe]) => {
  expect(redact(text)).toBe(safe);
});

it('writes one line of JSON, whatever the message holds', () => {
  const lines: string[] = [];
  const logger = new RedactingLogger({ write: (line) => void lines.push(line) });
  logger.error(new Error('first\nsecond 123456', { cause: new Error('654321') }), undefined, 'Job');
  expect(lines.join('').trimEnd().split('\n')).toHaveLength(1);
  expect(JSON.parse(lines[0]!)).toMatchObject({
    level: 'error',
    source: 'Job',
    msg: 'first\nsecond [hidden]',
    error: { cause: '[hidden]', at: expect.arrayContaining([expect.stringContaining('.test.ts')]) },
  });
});
