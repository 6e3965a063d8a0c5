import type { TokenPair } from '@tolotra/shared';
import { unwrap, wrap } from '@/lib/storage/envelope';
import { createOrderedRunner } from '@/lib/storage/in-order';
import { readVault, writeVault } from '@/lib/storage/vault';

export interface Grant extends TokenPair {
  /** Stays the same across refreshes, and is new with each sign-in. */
  signInId: string;
  userId: string;
}

/** One stored value, so that a crash cannot leave half of a change. */
export interface Credentials {
  grant: Grant | null;
  /** Refresh tokens of sign-outs that the server has not heard of yet. */
  unsentSignOuts: string[];
}

const NONE: Credentials = { grant: null, unsentSignOuts: [] };
const inOrder = createOrderedRunner();
let held = NONE;

export function heldCredentials(): Credentials {
  return held;
}

/** Android cannot decrypt a store that came from a backup. That means signing in again. */
export async function loadCredentials(): Promise<Credentials> {
  try {
    held = unwrap<Credentials>(await inOrder(readVault)) ?? NONE;
  } catch (error) {
    console.warn('The stored sign-in could not be read', error);
    held = NONE;
  }
  return held;
}

/** Takes effect at once. If it cannot be stored, it lasts until the app closes. */
export async function changeCredentials(change: Partial<Credentials>): Promise<void> {
  held = { ...held, ...change };
  const text = wrap(held);
  try {
    await inOrder(() => writeVault(text));
  } catch (error) {
    console.warn('The sign-in could not be stored', error);
  }
}
