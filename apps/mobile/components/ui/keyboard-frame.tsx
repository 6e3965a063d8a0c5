import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type KeyboardAvoidingViewProps } from 'react-native';

/**
 * Fills its parent, less what the keyboard covers: Android draws edge to edge, so like iOS it does
 * not resize the window. The parent must start at the top of the screen.
 */
export function KeyboardFrame({ style, ...view }: KeyboardAvoidingViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" style={[{ flex: 1 }, style]} {...view} />;
}
