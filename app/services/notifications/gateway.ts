import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Message, NotificationGateway } from './types';

const channelId = 'bookings';

export const gateway: NotificationGateway = {
  async register(channelName: string, mayAsk: boolean): Promise<boolean> {
    // Without a handler, nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android asks for permission only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const { granted } = await (mayAsk ? Notifications.requestPermissionsAsync() : Notifications.getPermissionsAsync());
    return granted;
  },

  async scheduleReminder(content: Message, date: number): Promise<void> {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Notifications.scheduleNotificationAsync({ content, trigger: { type, date, channelId } });
  },

  async show(content: Message): Promise<void> {
    await Notifications.scheduleNotificationAsync({ content, trigger: { channelId } });
  },

  cancelReminders: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissShown: () => Notifications.dismissAllNotificationsAsync(),

  onReceive(listener: () => void): () => void {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },
};
