const ReminderNotice = (): null => null;

export default ReminderNotice;
