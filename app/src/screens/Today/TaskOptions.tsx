import { zodResolver } from '@hookform/resolvers/zod';
import type { DayTask } from '@protocol/core/adherence';
import { completionSchema } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, confirm, FormTextField, Notice, Sheet, showBanner, Text, trySaving } from '../../components';
import { formatLongDate } from '../../locales/format';
import { reopen, restore, skip } from '../../plan/ticking';
import { replica } from '../../store';
import { describeStatus } from './describeStatus';
import type { ShownDay } from './shownDay';
import TaskLinks from './TaskLinks';
import TimeForm from './TimeForm';

const skipForm = z.object({ reason: completionSchema.shape.reason });

type TaskOptionsProps = DayTask & ShownDay & { onClose: () => void };

const TaskOptions = ({ onClose, ...row }: TaskOptionsProps): ReactElement => {
  const { t } = useTranslation();
  const { task, status, outcome, completion, date, today } = row;
  const { control, handleSubmit, getValues, setError, formState } = useForm({
    resolver: zodResolver(skipForm),
    defaultValues: { reason: '' },
  });

  // A sheet covers the banner, so a failed write is told here.
  const apply = (change: Promise<unknown>): Promise<void> =>
    change.then(onClose, () => setError('root', { message: t('common.saveFailed') }));
  const submit = handleSubmit(({ reason }) => apply(skip(replica, date, task, reason)));
  const close = async (): Promise<boolean> => {
    const mayClose =
      !getValues('reason')?.trim() ||
      (await confirm({
        title: t('today.dropReason.title'),
        message: t('today.dropReason.message'),
        confirmLabel: t('today.dropReason.confirm'),
        cancelLabel: t('common.leaveForm.cancel'),
      }));
    if (mayClose) onClose();
    return mayClose;
  };
  const offerToSkipAgain = (): void =>
    completion &&
    showBanner({
      message: t('today.reopened', { title: task.title }),
      action: { label: t('common.undo'), onPress: () => trySaving(() => restore(replica, completion)) },
    });
  const failure = formState.errors.root?.message;

  return (
    <Sheet visible title={task.title} onClose={close}>
      <Text color="secondary">
        {[task.dose, task.instructions, formatLongDate(date), describeStatus(row)].filter(Boolean).join('\n')}
      </Text>
      {!!failure && <Notice tone="danger" message={failure} />}
      {status === 'open' && date <= today && (
        <>
          <FormTextField
            control={control}
            name="reason"
            label={t('today.reason')}
            hint={t('today.reasonHint')}
            onSubmitEditing={submit}
          />
          <Button label={t('today.skip')} busy={formState.isSubmitting} onPress={submit} />
        </>
      )}
      {completion && outcome === 'done' && (
        <TimeForm
          task={task}
          date={date}
          stored={completion.completedAt}
          action={t('today.time.save')}
          onSave={(completedAt) => apply(replica.edit('completions', completion, { completedAt }))}
        />
      )}
      {outcome === 'skipped' && (
        <Button label={t('today.unskip')} onPress={() => apply(reopen(replica, date, [task]).then(offerToSkipAgain))} />
      )}
      <TaskLinks task={task} date={date} close={close} />
    </Sheet>
  );
};

export default TaskOptions;
