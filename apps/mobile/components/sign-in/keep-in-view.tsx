import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Takes the lower edge of what must stay visible, measured from the top of the sign-in card. */
export const KeptEdgeContext = createContext<(bottom: number) => void>(() => undefined);

/** Wraps a field and its message, which large text and a keyboard could push out of sight. */
export function KeepInView(view: ViewProps): ReactNode {
  const keep = use(KeptEdgeContext);
  return (
    <View onLayout={({ nativeEvent: { layout } }) => keep(layout.y + layout.height)} {...view} />
  );
}
