import { MONDAY_FIRST, nextDueDates } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, FormTextField, MultiChoice, Notice, SingleChoice } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatLongDate, formatShortDate, formatWeekday, formatWeekdayNumber } from '../../locales/format';
import { describeTiming } from '../../plan/wording';
import { choicesOf, ENDINGS, REPEATS, startOf, timingProblems, type FormControl, type FormValues } from './formValues';

const TIMES_A_WEEK = [1, 2, 3, 4, 5, 6];
const DATES_SHOWN = 5;
const NO_BREAK_SPACE = '\u00a0';
const COUNT = { inputMode: 'numeric', selectTextOnFocus: true } as const;

/** The choice as a sentence, with the dates that it leads to. */
const Summary = ({ values, today }: { values: FormValues; today: LocalDate }): ReactElement | null => {
  const { t } = useTranslation();
  const { repeat, ending } = values;
  if ((repeat === 'daily' && ending === 'none') || timingProblems(values, today).length > 0) return null;
  const timing = choicesOf(values, today);
  const dates = nextDueDates(timing, startOf(values, today), DATES_SHOWN)
    .map((date) => `${formatWeekday(date, 'short')} ${formatShortDate(date)}`.replace(/ /g, NO_BREAK_SPACE))
    .join(', ');
  const undated: Partial<Record<typeof repeat, string>> = {
    weekly: t('tasks.summary.weekly'),
    'as-needed': t('tasks.summary.asNeeded'),
  };
  const message = undated[repeat] ?? (dates ? t('tasks.summary.next', { dates }) : t('tasks.summary.never'));
  return <Notice icon="calendar-check-outline" title={describeTiming(timing)} message={message} />;
};

/** On which days the item is taken, from when and until when. */
const TimingFields = ({ control }: { control: FormControl }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const values = useWatch({ control }) as FormValues;
  const repeat = useController({ control, name: 'repeat' }).field;
  const days = useController({ control, name: 'repeatDays' });
  const times = useController({ control, name: 'times' }).field;
  const anchor = useController({ control, name: 'anchor' }).field;
  const firstDay = useController({ control, name: 'firstDay' }).field;
  const ending = useController({ control, name: 'ending' }).field;
  const lastDay = useController({ control, name: 'lastDay' });
  const [hasEnding, setHasEnding] = useState(ending.value !== 'none');
  return (
    <>
      <SingleChoice
        label={t('tasks.repeat')}
        options={REPEATS.map((value) => ({ value, label: t(`tasks.repeats.${value}`) }))}
        value={repeat.value}
        onChange={repeat.onChange}
      />
      {repeat.value === 'chosen' && (
        <MultiChoice
          label={t('tasks.days')}
          error={days.fieldState.error?.message}
          options={MONDAY_FIRST.map((value) => ({
            value,
            label: formatWeekdayNumber(value, 'short'),
            spokenLabel: formatWeekdayNumber(value),
          }))}
          value={days.field.value}
          onChange={days.field.onChange}
        />
      )}
      {repeat.value === 'interval' && (
        <FormTextField
          {...COUNT}
          control={control}
          name="everyDays"
          label={t('tasks.everyDays')}
          hint={t('tasks.everyDaysHint')}
        />
      )}
      {repeat.value === 'cycle' && (
        <>
          <FormTextField {...COUNT} control={control} name="onDays" label={t('tasks.onDays')} />
          <FormTextField {...COUNT} control={control} name="offDays" label={t('tasks.offDays')} />
        </>
      )}
      {repeat.value === 'weekly' && (
        <SingleChoice
          label={t('tasks.times')}
          options={TIMES_A_WEEK.map((value) => ({ value, label: String(value) }))}
          value={times.value}
          onChange={times.onChange}
        />
      )}
      {firstDay.value ? (
        <DateField
          label={t('tasks.firstDay')}
          min={today}
          value={firstDay.value}
          onChange={(date) => {
            firstDay.onChange(date);
            anchor.onChange(date);
          }}
        />
      ) : (
        (repeat.value === 'interval' || repeat.value === 'cycle') && (
          <DateField
            label={t('tasks.anchor')}
            hint={t('tasks.anchorHint')}
            value={anchor.value}
            onChange={anchor.onChange}
          />
        )
      )}
      {hasEnding ? (
        <SingleChoice
          label={t('tasks.ending')}
          options={ENDINGS.map((value) => ({ value, label: t(`tasks.endings.${value}`) }))}
          value={ending.value}
          onChange={ending.onChange}
        />
      ) : (
        <Button
          variant="secondary"
          icon="calendar-end"
          label={t('tasks.addLastDay')}
          onPress={() => {
            setHasEnding(true);
            ending.onChange('days');
          }}
        />
      )}
      {ending.value === 'days' && (
        <FormTextField
          {...COUNT}
          control={control}
          name="dayCount"
          label={t('tasks.dayCount')}
          hint={t('tasks.dayCountHint', { date: formatLongDate(startOf(values, today)) })}
        />
      )}
      {ending.value === 'date' && (
        <DateField
          label={t('tasks.lastDay')}
          error={lastDay.fieldState.error?.message}
          value={lastDay.field.value}
          onChange={lastDay.field.onChange}
        />
      )}
      <Summary values={values} today={today} />
    </>
  );
};

export default TimingFields;
