import { zodResolver } from '@hookform/resolvers/zod';
import type { DayTask } from '@protocol/core/adherence';
import { completionSchema } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, confirm, FormTextField, Notice, Sheet, showBanner, Text, trySaving } from '../../components';
import { formatLongDate } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { reopen, restore, skip } from '../../plan/ticking';
import { usePlan } from '../../plan/usePlan';
import { replica } from '../../store';
import { describeStatus } from './describeStatus';
import type { ShownDay } from './shownDay';

const skipForm = z.object({ reason: completionSchema.shape.reason });

type TaskOptionsProps = DayTask & ShownDay & { onClose: () => void };

const TaskOptions = ({ onClose, ...row }: TaskOptionsProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { task, status, completion, date, today } = row;
  const isDeleted = usePlan().get(task.taskId)?.at(-1)?.deleted;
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
  const open = async (screen: 'TaskEditor' | 'TaskProgress'): Promise<void> => {
    if (await close()) navigation.navigate(screen, { taskId: task.taskId });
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
      <Text color="secondary">{[task.dose, formatLongDate(date), describeStatus(row)].filter(Boolean).join('\n')}</Text>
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
      {status === 'skipped' && (
        <Button label={t('today.unskip')} onPress={() => apply(reopen(replica, date, [task]).then(offerToSkipAgain))} />
      )}
      {!isDeleted && (
        <Button
          variant="secondary"
          label={t(task.source === 'custom' ? 'tasks.editTitle' : 'today.about')}
          onPress={() => open('TaskEditor')}
        />
      )}
      <Button
        variant="link"
        icon="calendar-check"
        label={t('today.taskCalendar')}
        onPress={() => open('TaskProgress')}
      />
    </Sheet>
  );
};

export default TaskOptions;
