import AsyncStorage from '@react-native-async-storage/async-storage';
import { unwrap, wrap } from './envelope';
import { createOrderedRunner } from './in-order';

/** What belongs to the signed-in user, and must not outlive their sign-in. */
export const USER_KEYS = ['account', 'queue', 'cache', 'wizard'] as const;
export type SavedKey = (typeof USER_KEYS)[number] | 'language' | 'sign-in' | 'push-token';

const runners = new Map<SavedKey, ReturnType<typeof createOrderedRunner>>();
const sealedKeys = new Set<SavedKey>();

/** Runs after everything already asked of this key. A failing storage gives the fallback. */
async function access<Result>(
  key: SavedKey,
  fallback: Result,
  task: (storageKey: string) => Promise<Result>,
): Promise<Result> {
  const run = runners.get(key) ?? createOrderedRunner();
  runners.set(key, run);
  try {
    return await run(() => task(`tolotra.${key}`));
  } catch (error) {
    console.warn(`The phone's storage failed on "${key}"`, error);
    return fallback;
  }
}

export function readSaved<Value>(key: SavedKey): Promise<Value | null> {
  return access(key, null, async (name) => unwrap<Value>(await AsyncStorage.getItem(name)));
}

/** Resolves to whether the value was stored. */
export async function writeSaved(key: SavedKey, value: unknown): Promise<boolean> {
  if (sealedKeys.has(key)) return false;
  return access(key, false, async (name) => {
    await AsyncStorage.setItem(name, wrap(value));
    return true;
  });
}

export function removeSaved(key: SavedKey): Promise<void> {
  return access(key, undefined, (name) => AsyncStorage.removeItem(name));
}

/** Removes the values and refuses new ones, so that a delayed save cannot bring them back. */
export async function sealSaved(keys: readonly SavedKey[]): Promise<void> {
  for (const key of keys) sealedKeys.add(key);
  await Promise.all(keys.map(removeSaved));
}

export function unsealSaved(): void {
  sealedKeys.clear();
}
