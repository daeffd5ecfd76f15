export interface Message {
  title: string;
  body: string;
}

/** The device's own notifications. No push service stands behind it. */
export interface NotificationGateway {
  /** Says whether notifications may be shown, asking the user first if `mayAsk`. */
  register(channelName: string, mayAsk: boolean): Promise<boolean>;
  scheduleReminder(message: Message, at: number): Promise<void>;
  cancelReminders(): Promise<void>;
  show(message: Message): Promise<void>;
  dismissShown(): Promise<void>;
  /** Calls back when a notification arrives while the app is open. Returns the way to stop. */
  onReceive(listener: () => void): () => void;
}
