import { AccessibilityInfo, type View } from 'react-native';

// A phone's screen reader ignores a view until it has been laid out.
const SETTLE_MS = 300;

/** Puts the screen reader on a view. Returns the function that calls it off. */
export function moveFocus(view: View): () => void {
  const timer = setTimeout(
    () => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    SETTLE_MS,
  );
  return () => clearTimeout(timer);
}
