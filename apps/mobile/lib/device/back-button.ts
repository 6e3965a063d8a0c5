import { BackHandler } from 'react-native';

/** Returns the function that gives the button back. */
export function claimBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
