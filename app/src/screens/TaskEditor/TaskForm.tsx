import { zodResolver } from '@hookform/resolvers/zod';
import { shiftDate, weekdayOf } from '@protocol/core/calendar';
import { dateField, EVERY_DAY, LIMITS, SLOTS, TASK_KINDS, taskDetailsFields } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  confirm,
  DateField,
  FormTextField,
  Notice,
  Screen,
  showBanner,
  SingleChoice,
  trySaving,
  useLeaveGuard,
} from '../../components';
import { SLOT_ICONS, TASK_KIND_ICONS } from '../../constants/symbols';
import { newId } from '../../device/ids';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../locales/format';
import { addTask, changeTask, switchTask } from '../../plan/editing';
import { replica } from '../../store';
import ReminderTimes from './ReminderTimes';
import RepeatField from './RepeatField';
import { useTaskEditing } from './useTaskEditing';

// The form always holds these two, so it drops their defaults.
const taskForm = z
  .object({
    ...taskDetailsFields,
    slot: taskDetailsFields.slot.unwrap(),
    reminderTimes: taskDetailsFields.reminderTimes.unwrap(),
    firstDay: dateField,
  })
  .omit({ instructions: true, until: true, schedule: true, isOneDose: true });

const TaskForm = ({ taskId }: { taskId?: string }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(() => taskId ?? newId());
  const { task, openFirstDay, isAtLimit, doseFrom } = useTaskEditing(taskId);
  const [opened] = useState(() => ({
    title: task?.title ?? '',
    kind: task?.kind ?? 'routine',
    dose: task?.dose ?? '',
    slot: task?.slot ?? 'morning',
    repeatDays: task?.repeatDays ?? [...EVERY_DAY],
    reminderTimes: task?.reminderTimes ?? [],
    firstDay: openFirstDay ?? today,
  }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskForm),
    defaultValues: opened as z.input<typeof taskForm>,
  });
  const kind = useController({ control, name: 'kind' }).field;
  const slot = useController({ control, name: 'slot' }).field;
  const days = useController({ control, name: 'repeatDays' }).field;
  const times = useController({ control, name: 'reminderTimes' }).field;
  const firstDay = useController({ control, name: 'firstDay' }).field;
  const leave = useLeaveGuard(formState.isDirty);
  const dose = useWatch({ control, name: 'dose' });
  const isNewDose = kind.value !== opened.kind || (kind.value === 'supplement' && dose?.trim() !== opened.dose);
  const doseStart =
    isNewDose &&
    doseFrom > today &&
    (doseFrom === shiftDate(today, 1) ? t('tasks.tomorrow') : t('tasks.onDay', { date: formatLongDate(doseFrom) }));
  const isPaused = task?.active === false && !task.deleted;
  const isRefused = isAtLimit && (!task || isPaused);

  // A save that is not in view on Today would look lost, so it says where the change went.
  const explainSave = (values: z.output<typeof taskForm>): string | undefined => {
    const { title } = values;
    if (isPaused) return t('tasks.savedPaused', { title });
    if (doseStart) return t('tasks.savedDose', { when: doseStart });
    if (values.firstDay > today) return t('tasks.savedForLater', { title, date: formatLongDate(values.firstDay) });
    if (!values.repeatDays.includes(weekdayOf(today))) return t('tasks.savedNotToday', { title });
    return task && values.slot === opened.slot
      ? undefined
      : t('tasks.savedUnder', { routine: t(`tasks.slots.${values.slot}`) });
  };

  const submit = handleSubmit(async (values) => {
    const message = explainSave(values);
    if (!(await trySaving(() => (taskId ? changeTask(replica, id, opened, values) : addTask(replica, id, values)))))
      return;
    leave();
    if (message) showBanner({ message });
  });

  // The form stays open if it holds other changes, so that pausing loses none of them.
  const switchTo = async (state: 'paused' | 'active'): Promise<void> => {
    if (!(await trySaving(() => switchTask(replica, id, state)))) return;
    if (!formState.isDirty) leave();
    showBanner({ message: t(`tasks.switched.${state}`, { title: task?.title ?? '' }) });
  };

  const deleteTask = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('tasks.deleteTitle'),
      message: t('tasks.deleteMessage', { title: task?.title ?? '' }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed && (await trySaving(() => switchTask(replica, id, 'deleted')))) leave();
  };

  return (
    <Screen
      title={t(task ? 'tasks.editTitle' : 'tasks.newTitle')}
      footer={
        <Button
          label={t('common.save')}
          busy={formState.isSubmitting}
          disabled={task ? !!task.deleted : isAtLimit}
          onPress={submit}
        />
      }
    >
      {task?.deleted && <Notice tone="fair" icon="trash-can-outline" message={t('tasks.deletedNotice')} />}
      {isRefused && <Notice tone="fair" message={t('tasks.tooMany', { most: LIMITS.activeTasks })} />}
      {isPaused && (
        <Notice
          icon="pause-circle-outline"
          message={t('tasks.pausedNotice')}
          action={isRefused ? undefined : { label: t('tasks.resume'), onPress: () => switchTo('active') }}
        />
      )}
      <FormTextField control={control} name="title" label={t('tasks.title')} hint={t('tasks.titleHint')} />
      <SingleChoice
        tiles
        label={t('tasks.kind')}
        options={TASK_KINDS.map((value) => ({ value, label: t(`tasks.kinds.${value}`), icon: TASK_KIND_ICONS[value] }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'supplement' && (
        <FormTextField control={control} name="dose" label={t('tasks.dose')} hint={t('tasks.doseHint')} />
      )}
      {!!doseStart && <Notice message={t('tasks.doseLater', { when: doseStart })} />}
      <SingleChoice
        tiles
        label={t('tasks.slot')}
        options={SLOTS.map((value) => ({ value, label: t(`tasks.slots.${value}`), icon: SLOT_ICONS[value] }))}
        value={slot.value}
        onChange={slot.onChange}
      />
      <RepeatField days={days.value} error={formState.errors.repeatDays?.message} onChange={days.onChange} />
      {openFirstDay && (
        <DateField label={t('tasks.firstDay')} min={today} value={firstDay.value} onChange={firstDay.onChange} />
      )}
      <ReminderTimes times={times.value} slot={slot.value} onChange={times.onChange} />
      {task?.active && (
        <Button variant="secondary" icon="pause" label={t('tasks.pause')} onPress={() => switchTo('paused')} />
      )}
      {task && !task.deleted && (
        <Button variant="dangerLink" icon="trash-can-outline" label={t('tasks.delete')} onPress={deleteTask} />
      )}
    </Screen>
  );
};

export default TaskForm;
