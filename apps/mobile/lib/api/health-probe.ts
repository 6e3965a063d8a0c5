import { AppState } from 'react-native';
import { useConnection } from './connection';
import { publicApi } from './transport';

const PROBE_EVERY_MS = 3000;

/** Probes overlap, since on a weak network an answer can take longer than the gap between them. */
function startProbing(atOnce: boolean): () => void {
  const abort = new AbortController();
  // The transport has already noted the outcome, whichever it was.
  const probe = (): void =>
    void Promise.allSettled([publicApi.get('/health', { signal: abort.signal })]);
  const timer = setInterval(probe, PROBE_EVERY_MS);
  if (atOnce) probe();
  return () => {
    clearInterval(timer);
    abort.abort();
  };
}

/** While offline and in the foreground, asks our own server whether it can be reached again. */
export function watchConnection(): () => void {
  let stopProbing: (() => void) | undefined;
  const update = (atOnce: boolean): void => {
    stopProbing?.();
    const isNeeded = !useConnection.getState().online && AppState.currentState !== 'background';
    stopProbing = isNeeded ? startProbing(atOnce) : undefined;
  };
  const unsubscribe = useConnection.subscribe(() => update(false));
  const appState = AppState.addEventListener('change', () => update(true));
  update(false);
  return () => {
    unsubscribe();
    appState.remove();
    stopProbing?.();
  };
}
