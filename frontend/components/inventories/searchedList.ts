import { Platform } from 'react-native';

/** The props of a list under a search box. */
export const SEARCHED_LIST = {
  // Anchoring would hide what is added above the first row.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  // The web takes any scroll for a drag, even the one back to the top while someone types.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
