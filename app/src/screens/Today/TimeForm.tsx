import {
  clockTimeOf,
  instantOf,
  livedTimeAt,
  livedTimeOf,
  shiftDate,
  type LivedTime,
  type LocalDate,
} from '@protocol/core/calendar';
import type { Task } from '@protocol/core/records';
import { isAfterMidnight } from '@protocol/core/reminders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TimeField } from '../../components';
import { useHasUnfinishedField } from '../../components/unfinishedFields';
import { useUser } from '../../hooks/useUser';
import { clock } from '../../store';

interface TimeFormProps {
  task: Task;
  date: LocalDate;
  /** Without it the form starts at the present time of day. */
  stored?: LivedTime;
  action: string;
  onSave: (time: LivedTime) => void;
}

/** Asks when a dose of that date was taken. */
const TimeForm = ({ task, date, stored, action, onSave }: TimeFormProps): ReactElement => {
  const { t } = useTranslation();
  const { timezone } = useUser();
  const [time, setTime] = useState(() => clockTimeOf(stored ?? livedTimeAt(clock.now(), timezone)));
  const [error, setError] = useState<string>();
  const isUnfinished = useHasUnfinishedField();
  const save = (): void => {
    const onDate = (day: LocalDate): LivedTime => livedTimeOf({ date: day, time }, timezone, stored);
    const hasCome = (lived: LivedTime): boolean => lived === stored || instantOf(lived) <= clock.now();
    const mayBeNextDate = task.schedule?.type !== 'as-needed' && isAfterMidnight(task.slot, time);
    const lived = [...(mayBeNextDate ? [shiftDate(date, 1)] : []), date].map(onDate).find(hasCome);
    if (lived) onSave(lived);
    else setError(t('today.time.inFuture'));
  };
  return (
    <>
      <TimeField
        label={t('today.time.label')}
        value={time}
        error={error}
        onChange={(value) => {
          setTime(value);
          setError(undefined);
        }}
      />
      <Button label={action} disabled={isUnfinished} onPress={save} />
    </>
  );
};

export default TimeForm;
