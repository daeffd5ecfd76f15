import { randomUUID } from 'node:crypto';
import type { Database, Tables } from '../database/tables';

export type Notification = Omit<Tables['notices'], 'id' | 'read'>;

/** Called inside the transaction that makes the change, so that a change and its notice stand or fall together. */
export interface NotificationGateway {
  send(transaction: Database, notification: Notification): Promise<void>;
}

/** With no push vendor, a notification waits in an inbox that the app reads. */
export const inboxGateway: NotificationGateway = {
  async send(transaction: Database, notification: Notification): Promise<void> {
    if (notification.event !== 'reminder') {
      await transaction
        .updateTable('notices')
        .set({ read: 1 })
        .where('studentId', '=', notification.studentId)
        .where('bookingId', '=', notification.bookingId)
        .where('read', '=', 0)
        .execute();
    }
    await transaction
      .insertInto('notices')
      .values({ ...notification, id: randomUUID(), read: 0 })
      .execute();
  },
};
