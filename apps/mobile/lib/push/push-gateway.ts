import { randomUUID } from '@/lib/device/random-uuid';
import { readSaved, writeSaved } from '@/lib/storage/saved-values';

export interface PushGateway {
  /** When true, Settings says that no push reaches the phone. */
  isLocal: boolean;
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** Calls `listener` when the user taps a push. Returns the function that unsubscribes. */
  onOpen(listener: () => void): () => void;
}

/** Talks to no push service: it always allows, its token is made up, and no push ever arrives. */
const localPushGateway: PushGateway = {
  isLocal: true,
  requestPermission: () => Promise.resolve(true),
  async getToken() {
    const token = (await readSaved<string>('push-token')) ?? `local-${randomUUID()}`;
    await writeSaved('push-token', token);
    return token;
  },
  onOpen: () => () => undefined,
};

/** A real gateway plugs in here. */
export const pushGateway: PushGateway = localPushGateway;
