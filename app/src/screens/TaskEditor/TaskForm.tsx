import { zodResolver } from '@hookform/resolvers/zod';
import { mayBeSeveralDoses } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { LIMITS, MOST_DOSES, TASK_KINDS } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  confirm,
  FormTextField,
  Notice,
  Screen,
  showBanner,
  SingleChoice,
  trySaving,
  useHasLargeText,
  useLeaveGuard,
} from '../../components';
import { TASK_KIND_ICONS } from '../../constants/symbols';
import { newId } from '../../device/ids';
import { useToday } from '../../hooks/useToday';
import { formatLongDate } from '../../locales/format';
import { addItem, changeItem, switchTask } from '../../plan/editing';
import { describeStanding } from '../../plan/wording';
import { replica } from '../../store';
import DoseFields from './DoseFields';
import { splitDose } from './doseValues';
import { describeStart, explainSave } from './explainSave';
import { choicesOf, formSchema, valuesOf, type FormValues } from './formValues';
import TimingFields from './TimingFields';
import { useTaskEditing } from './useTaskEditing';

interface TaskFormProps {
  taskId?: string;
  /** The day that was in view. */
  date?: LocalDate;
  /** Opens with a dose for each group of reminders. */
  split?: boolean;
  /** The task that was just saved. The next one is most likely of its kind and routine. */
  previous?: FormValues;
  onAddAnother: (saved: FormValues) => void;
}

const TaskForm = ({ taskId, date, split, previous, onAddAnother }: TaskFormProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const [id] = useState(() => taskId ?? newId());
  const { doses: stored, standing, openFirstDay, room, doseFrom } = useTaskEditing(taskId);
  const [task] = stored;
  const [opened] = useState(() => valuesOf(stored, openFirstDay, today));
  const [defaultValues] = useState((): FormValues => {
    if (previous)
      return {
        ...opened,
        kind: previous.kind,
        doses: previous.doses.slice(0, 1).map((dose) => ({ ...dose, dose: '', isOneDose: false })),
      };
    return split
      ? { ...opened, doses: opened.doses.flatMap((dose) => (mayBeSeveralDoses(dose) ? splitDose(dose) : dose)) }
      : opened;
  });
  const resolver = zodResolver(formSchema(today, task?.until));
  const { control, handleSubmit, formState } = useForm<FormValues>({ resolver, defaultValues });
  const kind = useController({ control, name: 'kind' }).field;
  const [doses, repeat] = useWatch({ control, name: ['doses', 'repeat'] });
  const [hasInstructions, setHasInstructions] = useState(Boolean(opened.instructions));
  const hasChanges = formState.isDirty || Boolean(split);
  const leave = useLeaveGuard(hasChanges);

  const shownDate = date ?? today;
  const isPaused = task?.active === false && !task.deleted;
  const doseCount = repeat === 'as-needed' ? 1 : doses.length;
  const isOverLimit = doseCount > room;
  const laterDoseFrom = opened.doses
    .filter(({ taskId: own, dose }) => {
      const now = doses.find((each) => each.taskId === own);
      return own && now && (kind.value !== opened.kind || (kind.value === 'supplement' && now.dose.trim() !== dose));
    })
    .map((dose) => doseFrom(dose.taskId as string))
    .find((from) => from > today);

  const save = (isAddingAnother: boolean): (() => Promise<void>) =>
    handleSubmit(async (values) => {
      const [before, after] = [task && choicesOf(opened, today), choicesOf(values, today)];
      let addedFrom: LocalDate | undefined;
      const write = async (): Promise<void> => {
        if (!before) return addItem(replica, id, after);
        addedFrom = (await changeItem(replica, id, before, after)).find(({ from }) => from > today)?.from;
      };
      if (!(await trySaving(write))) return;
      if (isAddingAnother) return onAddAnother(values);
      const message = explainSave({
        before,
        after,
        today,
        shownDate,
        isPaused,
        laterDoseFrom: laterDoseFrom ?? addedFrom,
      });
      leave();
      if (message) showBanner({ message });
    });

  // The form stays open if it holds other changes, so that pausing loses none of them.
  const switchTo = async (state: 'paused' | 'active'): Promise<void> => {
    if (!(await trySaving(() => switchTask(replica, id, state)))) return;
    if (!hasChanges) leave();
    showBanner({ message: t(`tasks.switched.${state}`, { title: task?.title ?? '' }) });
  };

  const deleteTask = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('tasks.deleteTitle'),
      message: t(stored.length > 1 ? 'tasks.deleteAllMessage' : 'tasks.deleteMessage', { title: task?.title ?? '' }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed && (await trySaving(() => switchTask(replica, id, 'deleted')))) leave();
  };

  const isFinished = standing?.standing === 'finished';
  const addsDoses = !task || (!isPaused && doseCount > stored.length);
  const disabled = Boolean(task?.deleted) || (isOverLimit && addsDoses) || doseCount > MOST_DOSES;
  const busy = formState.isSubmitting;
  const addAnother = !task && (
    <Button variant="secondary" label={t('tasks.saveAndAdd')} disabled={disabled || busy} onPress={save(true)} />
  );
  const otherDay =
    shownDate < today ? (task ? 'editPast' : 'addPast') : shownDate > today && task && !openFirstDay && 'editFuture';

  return (
    <Screen
      title={t(task ? 'tasks.editTitle' : 'tasks.newTitle')}
      footer={
        <ButtonRow>
          {!hasLargeText && addAnother}
          <Button label={t('common.save')} busy={busy} disabled={disabled} onPress={save(false)} />
        </ButtonRow>
      }
    >
      {previous && <Notice tone="good" message={t('tasks.savedAnother', { title: previous.title.trim() })} />}
      {task?.deleted && <Notice tone="fair" icon="trash-can-outline" message={t('tasks.deletedNotice')} />}
      {otherDay && (
        <Notice tone="fair" message={t(`tasks.otherDay.${otherDay}`, { date: formatLongDate(shownDate) })} />
      )}
      {isOverLimit && <Notice tone="fair" message={t('tasks.tooMany', { most: LIMITS.activeTasks })} />}
      {standing && isPaused && (
        <Notice
          icon="pause-circle-outline"
          title={describeStanding(standing)}
          message={t('tasks.pausedNotice')}
          action={isOverLimit ? undefined : { label: t('tasks.resume'), onPress: () => switchTo('active') }}
        />
      )}
      {isFinished && task?.active && (
        <Notice icon="flag-checkered" title={describeStanding(standing)} message={t('tasks.finishedNotice')} />
      )}
      {split && opened.kind === 'supplement' && <Notice message={t('tasks.checkAmounts')} />}
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.title')}
        hint={t('tasks.titleHint')}
        autoFocus={Boolean(previous)}
      />
      <SingleChoice
        tiles
        label={t('tasks.kind')}
        options={TASK_KINDS.map((value) => ({ value, label: t(`tasks.kinds.${value}`), icon: TASK_KIND_ICONS[value] }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {laterDoseFrom && <Notice message={t('tasks.doseLater', { when: describeStart(laterDoseFrom, today) })} />}
      <DoseFields control={control} />
      <TimingFields control={control} />
      {hasInstructions ? (
        <FormTextField
          multiline
          autoFocus={!opened.instructions}
          control={control}
          name="instructions"
          label={t('tasks.instructions')}
          hint={t('tasks.instructionsHint')}
        />
      ) : (
        <Button
          variant="secondary"
          icon="text"
          label={t('tasks.addInstructions')}
          onPress={() => setHasInstructions(true)}
        />
      )}
      {hasLargeText && addAnother}
      {task?.active && !isFinished && (
        <Button variant="secondary" icon="pause" label={t('tasks.pause')} onPress={() => switchTo('paused')} />
      )}
      {task && !task.deleted && (
        <Button variant="dangerLink" icon="trash-can-outline" label={t('tasks.delete')} onPress={deleteTask} />
      )}
    </Screen>
  );
};

export default TaskForm;
