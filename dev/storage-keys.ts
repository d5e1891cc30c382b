/** The `localStorage` keys through which tests and developers control and observe the preview. */
export const STORAGE_KEYS = {
  /** Overrides `EXPO_PUBLIC_API_URL`, so that one export serves test runs on any port. */
  apiUrl: 'dev.apiUrl',
  tokens: 'dev.tokens',
  /** A JSON array of the texts that were passed to the share sheet. */
  sharedTexts: 'dev.sharedTexts',
  systemSettingsOpenCount: 'dev.systemSettingsOpenCount',
  /** While `'true'`, every database write fails. */
  isStorageFull: 'dev.isStorageFull',
  /** While `'true'`, opening the database fails. */
  isDatabaseUnavailable: 'dev.isDatabaseUnavailable',
};
