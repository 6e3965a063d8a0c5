import type { View } from 'react-native';

export function moveFocus(view: View): () => void {
  (view as unknown as HTMLElement).focus({ preventScroll: true });
  return () => undefined;
}
