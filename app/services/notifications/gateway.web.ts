import type { NotificationGateway } from './types';

const nothing = async (): Promise<void> => undefined;

/** A browser cannot schedule a notification, so it counts as a refusal: reminders show inside the app. */
export const gateway: NotificationGateway = {
  register: async () => false,
  scheduleReminder: nothing,
  cancelReminders: nothing,
  show: nothing,
  dismissShown: nothing,
  onReceive: () => () => undefined,
};
