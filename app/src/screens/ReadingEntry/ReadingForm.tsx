import { READING_CONTEXTS, READING_TYPES, type Reading, type Unit } from '@protocol/core/records';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  FormTextField,
  hideBanner,
  Notice,
  Screen,
  showBanner,
  SingleChoice,
  TextTabs,
  trySaving,
  useLeaveGuard,
} from '../../components';
import { CONTEXT_ICONS } from '../../constants/symbols';
import { useUser } from '../../hooks/useUser';
import { formatLongDate } from '../../locales/format';
import AdviceLink from '../../readings/AdviceLink';
import { addReadings, deleteReadings, rememberMeasuresBoth } from '../../readings/recording';
import { useLikelyContext, useWallTime } from '../../readings/useReadings';
import { draftOf, isBlank, otherType, resolveDraft, type Draft, type Opening } from './draft';
import { submitReadings, type Outcome } from './submitReadings';
import ValueField from './ValueField';
import WhenField from './WhenField';

interface ReadingFormProps {
  /** Read once. */
  opening: Opening;
  /** `leave` closes the screen without asking about the input. */
  onSaved: (outcome: Outcome, leave: () => void) => void;
  children?: ReactNode;
}

const ReadingForm = ({ opening, onSaved, children }: ReadingFormProps): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit, timezone } = useUser();
  const now = useWallTime();
  const { stored } = opening;
  const form: UseFormReturn<Draft, unknown, Reading[]> = useForm<Draft, unknown, Reading[]>({
    defaultValues: draftOf(opening, glucoseUnit),
    resolver: (typed) => resolveDraft(typed, { zone: timezone, likelyContext, stored }),
  });
  const { control } = form;
  const { dirtyFields, errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  // The texts are left out, so that a keystroke redraws its own field alone.
  const [type, unit, withOther, context, when] = useWatch({
    control,
    name: ['type', 'unit', 'withOther', 'context', 'when'],
  });
  const likelyContext = useLikelyContext(when ?? now);
  const hasInput = Boolean(
    dirtyFields.value || dirtyFields.otherValue || dirtyFields.shows || dirtyFields.otherShows || dirtyFields.note,
  );
  const leave = useLeaveGuard(stored ? isDirty : hasInput);

  const change = <Name extends keyof Draft>(name: Name, value: Draft[Name]): void => {
    form.setValue<keyof Draft>(name, value, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  };

  const submit = (): Promise<unknown> =>
    form.handleSubmit((readings) =>
      trySaving(async () => {
        const advice = await submitReadings(readings, stored);
        if (!advice) return;
        Keyboard.dismiss();
        hideBanner();
        onSaved({ saved: readings, advice, when }, leave);
      }),
    )();

  const toggleOther = (): void => {
    form.resetField('otherValue');
    form.resetField('otherShows');
    change('withOther', !withOther);
    void trySaving(() => rememberMeasuresBoth(!withOther));
  };

  const remove = (readings: readonly Reading[]): unknown =>
    trySaving(async () => {
      const deleted = await deleteReadings(readings);
      const undo = (): unknown => trySaving(() => addReadings(deleted));
      const message = t('readings.editor.deleted', { count: readings.length });
      showBanner({ message, action: { label: t('common.undo'), onPress: undo } });
      leave();
    });

  const other = otherType(type);
  const measurement = { control, glucoseUnit: unit, onUnit: (chosen: Unit): void => change('unit', chosen) };
  const onReturn = (): unknown => isSubmitting || submit();

  return (
    <Screen
      title={stored ? t('readings.editor.title', { count: stored.length }) : t('readings.title')}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={submit} />}
    >
      {!opening.isMistyped && stored?.map((reading) => <AdviceLink key={reading.id} reading={reading} />)}
      {/* The date field lies below the screen's edge, and a reading on the wrong day gets no safety advice. */}
      {opening.when && when && when.date < now.date && (
        <Notice
          icon="calendar-month-outline"
          message={t('readings.otherDay', { date: formatLongDate(when.date) })}
          action={{ label: t('readings.forToday'), onPress: () => change('when', null) }}
        />
      )}
      {/* With two numbers typed, a change of type would swap their meanings. */}
      {!withOther && (
        <TextTabs
          label={t('readings.type')}
          options={READING_TYPES.map((value) => ({ value, label: t(`readings.types.${value}`) }))}
          value={type}
          onChange={(chosen) => change('type', chosen)}
        />
      )}
      <ValueField
        {...measurement}
        name="value"
        type={type}
        autoFocus={!stored || !!opening.isMistyped}
        onSubmit={() =>
          withOther && isBlank(form.getValues(), 'otherValue') ? form.setFocus('otherValue') : onReturn()
        }
      />
      {withOther && (
        <ValueField
          {...measurement}
          name="otherValue"
          type={other}
          autoFocus={!!dirtyFields.withOther}
          onSubmit={onReturn}
        />
      )}
      {!stored && (
        <Button
          variant="secondary"
          icon={withOther ? 'minus' : 'plus'}
          label={t(withOther ? `readings.leaveOut.${other}` : `readings.addToo.${other}`)}
          onPress={toggleOther}
        />
      )}
      <SingleChoice
        tiles
        label={t('readings.context')}
        options={READING_CONTEXTS.map((value) => ({
          value,
          label: t(`readings.contexts.${value}`),
          icon: CONTEXT_ICONS[value],
        }))}
        value={context ?? likelyContext}
        onChange={(chosen) => change('context', chosen)}
      />
      <WhenField value={when} now={now} error={errors.when?.message} onChange={(chosen) => change('when', chosen)} />
      <FormTextField control={control} name="note" label={t('readings.note')} />
      {stored && (
        <Button
          variant="dangerLink"
          label={t('readings.editor.delete', { count: stored.length })}
          onPress={() => remove(stored)}
        />
      )}
      {children}
    </Screen>
  );
};

export default ReadingForm;
