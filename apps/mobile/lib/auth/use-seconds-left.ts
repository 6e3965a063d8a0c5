import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { secondsLeft, type Wait } from './countdown';

const LOOK_EVERY_MS = 250;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

export function useSecondsLeft(wait: Wait | undefined): number {
  return useSyncExternalStore(watchClock, () => secondsLeft(wait));
}
