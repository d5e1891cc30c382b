/** The `localStorage` keys through which tests and developers control and observe the preview. */
export const STORAGE_KEYS = {
  /** Overrides `EXPO_PUBLIC_API_URL`, so that one export serves test runs on any port. */
  apiUrl: 'dev.apiUrl',
  tokens: 'dev.tokens',
  /** A JSON array of the texts that were passed to the share sheet. */
  sharedTexts: 'dev.sharedTexts',
  /** While `'true'`, every database write fails. */
  isStorageFull: 'dev.isStorageFull',
  /** While `'true'`, opening the database fails. */
  isDatabaseUnavailable: 'dev.isDatabaseUnavailable',
  /** A JSON array of the scheduled notifications. */
  notifications: 'dev.notifications',
  /** `'denied'`, or `'undetermined'` for a dismissed prompt. Any other value grants it. */
  notificationPermission: 'dev.notificationPermission',
  /** A list id. The next page load acts as a launch from that list's notification. */
  tappedListId: 'dev.tappedListId',
  /** `'available'` offers the exact-alarm setting, as Android does. */
  exactAlarmSetting: 'dev.exactAlarmSetting',
};
