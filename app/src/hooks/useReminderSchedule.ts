export const useReminderSchedule = (): void => undefined;
