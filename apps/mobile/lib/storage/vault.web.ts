import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no secure store: this is localStorage, which only our origin can read.
const KEY = 'tolotra.credentials';

export function readVault(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export function writeVault(text: string): Promise<void> {
  return AsyncStorage.setItem(KEY, text);
}

/** Reports that another tab has renewed the tokens, signed in or signed out. */
export function watchVault(onChangedElsewhere: () => void): () => void {
  const listener = (event: StorageEvent): void => {
    if (event.key === KEY) onChangedElsewhere();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
