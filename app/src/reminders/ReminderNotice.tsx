import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components';
import { useReminderProblem } from './reminderHooks';

/** Says so when reminders would not come, or not on time. `isWanted` is for a form whose reminder is not saved yet. */
const ReminderNotice = ({ isWanted }: { isWanted?: boolean }): ReactElement | null => {
  const { t } = useTranslation();
  const found = useReminderProblem(isWanted);
  if (!found) return null;
  const { problem, repair } = found;
  return (
    <Notice
      tone="fair"
      icon="bell-alert-outline"
      title={t(`reminders.${problem}.title`)}
      message={t(`reminders.${problem}.message`)}
      action={{ label: t(`reminders.${problem}.action`), onPress: repair }}
    />
  );
};

export default ReminderNotice;
