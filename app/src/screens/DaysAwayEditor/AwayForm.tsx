import { zodResolver } from '@hookform/resolvers/zod';
import { laterDate, type LocalDate } from '@protocol/core/calendar';
import { ABSENCE_REASONS, absenceDetailsSchema, type Absence, type AbsenceDetails } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  confirm,
  DateField,
  FormTextField,
  Screen,
  showBanner,
  SingleChoice,
  SwitchRow,
  Text,
  trySaving,
  useLeaveGuard,
} from '../../components';
import { AWAY_ICONS } from '../../constants/symbols';
import { newId } from '../../device/ids';
import { useToday } from '../../hooks/useToday';
import { describeAbsence, describeAwayDates } from '../../plan/wording';
import { replica } from '../../store';

const AwayForm = ({ opened, date }: { opened?: Absence; date?: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(() => opened?.id ?? newId());
  const { control, handleSubmit, formState } = useForm<AbsenceDetails>({
    resolver: zodResolver(absenceDetailsSchema),
    defaultValues: {
      reason: opened?.reason,
      from: opened?.from ?? date ?? today,
      to: opened ? (opened.to ?? null) : (date ?? today),
      note: opened?.note ?? '',
      silenceReminders: opened?.silenceReminders ?? null,
    },
  });
  const reason = useController({ control, name: 'reason' }).field;
  const from = useController({ control, name: 'from' }).field;
  const to = useController({ control, name: 'to' }).field;
  const silence = useController({ control, name: 'silenceReminders' }).field;
  // The last day gives way to a later first day, and comes back if that was only a date half typed.
  const [pickedLast, setPickedLast] = useState(to.value ?? today);
  const leave = useLeaveGuard(formState.isDirty);
  const { errors } = formState;

  const submit = handleSubmit(async (values) => {
    const absence = { ...values, id, note: values.note || null };
    const write = (): Promise<void> =>
      opened ? replica.edit('absences', opened, absence) : replica.save('absences', absence);
    if (!(await trySaving(write))) return;
    leave();
    showBanner({
      message: t('tasks.away.saved', { reason: describeAbsence(values), days: describeAwayDates(values) }),
    });
  });

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('tasks.away.deleteTitle'),
      message: t('tasks.away.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed && (await trySaving(() => replica.remove('absences', id)))) leave();
  };

  return (
    <Screen
      title={t(opened ? 'tasks.away.edit' : 'tasks.away.add')}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />}
    >
      <Text color="secondary">{t('tasks.away.effect')}</Text>
      <SingleChoice
        tiles
        label={t('tasks.away.reason')}
        error={errors.reason?.message}
        options={ABSENCE_REASONS.map((value) => ({
          value,
          label: t(`tasks.away.reasons.${value}`),
          icon: AWAY_ICONS[value],
        }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <DateField
        label={t('tasks.firstDay')}
        value={from.value}
        onChange={(first) => {
          if (to.value) to.onChange(laterDate(first, pickedLast));
          from.onChange(first);
        }}
      />
      {!!to.value && (
        <DateField
          label={t('tasks.lastDay')}
          error={errors.to?.message}
          value={to.value}
          onChange={(last) => {
            setPickedLast(last);
            to.onChange(last);
          }}
        />
      )}
      <SwitchRow
        label={t('tasks.away.isOpen')}
        value={!to.value}
        onChange={(isOpen) => {
          if (isOpen) silence.onChange(null);
          to.onChange(isOpen ? null : laterDate(from.value, pickedLast));
        }}
      />
      <SwitchRow
        label={t('tasks.away.silence')}
        detail={t(to.value ? 'tasks.away.silenceDetail' : 'tasks.away.silenceNeedsEnd')}
        disabled={!to.value}
        value={Boolean(silence.value)}
        onChange={(isOn) => silence.onChange(isOn || null)}
      />
      <FormTextField control={control} name="note" label={t('tasks.away.note')} hint={t('tasks.away.noteHint')} />
      {opened && (
        <Button variant="dangerLink" icon="trash-can-outline" label={t('tasks.away.delete')} onPress={remove} />
      )}
    </Screen>
  );
};

export default AwayForm;
