export * from './pendingReminders';
