/** For a list below a search field, which is used with the keyboard open. */
export const searchResultListProps = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;
