export * from './doseTimes';
export { remindingPlan } from './dueReminders';
export * from './pendingReminders';
