/** What the system holds for the app, for a test to set and read. */
export const notificationCentre = {
  userAgrees: true,
  granted: false,
  prompts: 0,
  scheduled: [] as { title: string; body: string; date: number }[],
  shown: [] as string[],
  listeners: new Set<() => void>(),
  reset() {
    Object.assign(notificationCentre, { userAgrees: true, granted: false, prompts: 0, scheduled: [], shown: [] });
  },
};

/** The part of expo-notifications that the app uses. */
export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: notificationCentre.granted }),
  async requestPermissionsAsync() {
    notificationCentre.prompts += 1;
    notificationCentre.granted = notificationCentre.userAgrees;
    return { granted: notificationCentre.granted };
  },
  async scheduleNotificationAsync({ content, trigger }: any) {
    if (trigger.type === 'date') notificationCentre.scheduled.push({ ...content, date: trigger.date });
    else notificationCentre.shown.push(content.title);
  },
  cancelAllScheduledNotificationsAsync: async () => void (notificationCentre.scheduled = []),
  dismissAllNotificationsAsync: async () => void (notificationCentre.shown = []),
  addNotificationReceivedListener(listener: () => void) {
    notificationCentre.listeners.add(listener);
    return { remove: () => notificationCentre.listeners.delete(listener) };
  },
};
