import AsyncStorage from '@react-native-async-storage/async-storage';

import { readSaved, removeSaved, writeSaved } from './saved-values';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

test('a slow write is not overtaken by the calls after it', async () => {
  AsyncStorage.setItem.mockImplementationOnce(async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    await AsyncStorage.multiSet([[key, text]]);
  });
  const calls = [writeSaved('queue', [1]), readSaved('queue'), removeSaved('queue')];

  const [, readBetween] = await Promise.all(calls);
  expect(readBetween).toEqual([1]);
  expect(await readSaved('queue')).toBeNull();
});

test('a full or broken storage is reported, and the next call works', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  expect(await writeSaved('queue', [1])).toBe(false);
  expect(await writeSaved('queue', [2])).toBe(true);

  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));
  expect(await readSaved('queue')).toBeNull();
  expect(await readSaved('queue')).toEqual([2]);
});

test.each(['{"version":1,"val', 'null', '"fr"', '{"version":2,"value":"fr"}'])(
  'the stored text %s reads as nothing',
  async (text) => {
    await AsyncStorage.setItem('tolotra.language', text);
    expect(await readSaved('language')).toBeNull();
  },
);
