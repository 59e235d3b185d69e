import { Appearance } from 'react-native';

/** Makes the phone's own calendar, lists and keyboard light or dark along with the app. */
export const setAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
