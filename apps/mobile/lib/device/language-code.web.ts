/** expo-localization also works out number formats, which delays the first screen. */
export function readLanguageCode(): string | null {
  return navigator.language.split('-')[0] ?? null;
}
