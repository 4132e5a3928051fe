import type { LocalDate } from '@protocol/core/calendar';
import { READING_CONTEXTS, READING_TYPES, type Reading, type ReadingType, type Unit } from '@protocol/core/records';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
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
import { useLikelyContext, useWallTime } from '../../readings/useReadings';
import AdviceSheet from './AdviceSheet';
import { draftOf, otherType, resolveDraft, type Draft } from './draft';
import SavedNotice from './SavedNotice';
import { submitReadings, type Outcome } from './submitReadings';
import ValueField from './ValueField';
import WhenField from './WhenField';

interface ReadingFormProps {
  initialType: ReadingType;
  /** An earlier day to add readings to. */
  initialDate?: LocalDate;
  /** The reading to change. Without it the form adds readings, and stays open for the next. */
  stored?: Reading;
  /** Resolves to whether the reading is gone. */
  onDelete?: () => Promise<boolean>;
  children?: ReactNode;
}

const ReadingForm = ({ initialType, initialDate, stored, onDelete, children }: ReadingFormProps): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit, timezone } = useUser();
  const now = useWallTime();
  const [advised, setAdvised] = useState<Outcome>();
  const [added, setAdded] = useState<string[]>();
  const scroll = useRef<ScrollView>(null);
  const [pastDay, setPastDay] = useState(initialDate);
  const firstWhen = pastDay ? { when: { ...now, date: pastDay } } : {};
  const form: UseFormReturn<Draft, unknown, Reading[]> = useForm<Draft, unknown, Reading[]>({
    defaultValues: { ...draftOf(initialType, glucoseUnit, stored), ...firstWhen },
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

  const finish = ({ saved, advice }: Outcome): void => {
    Keyboard.dismiss();
    if (!stored) {
      form.reset({ ...draftOf(type, unit), ...firstWhen });
      setAdded(saved.map(({ id }) => id));
      scroll.current?.scrollTo({ y: 0, animated: false });
    }
    if (advice.length > 0) {
      hideBanner();
      setAdvised({ saved, advice });
    } else if (stored) {
      showBanner({ tone: 'good', message: t('readings.editor.saved') });
      leave();
    }
  };

  const submit = (): Promise<unknown> => {
    setAdded(undefined);
    return form.handleSubmit((readings) =>
      trySaving(async () => {
        const outcome = await submitReadings(readings, stored);
        if (outcome) finish(outcome);
      }),
    )();
  };

  const closeAdvice = (): void => {
    setAdvised(undefined);
    if (stored) leave();
  };

  const moveToToday = (): void => {
    setPastDay(undefined);
    change('when', null);
  };

  const isFinished = !!added && !hasInput;
  const other = otherType(type);
  const measurement = {
    control,
    glucoseUnit: unit,
    autoFocus: !stored,
    onUnit: (chosen: Unit): void => change('unit', chosen),
    onSubmit: (): unknown => isSubmitting || isFinished || submit(),
  };

  return (
    <Screen
      title={t(stored ? 'readings.editor.title' : 'readings.title')}
      scrollRef={scroll}
      footer={
        isFinished ? (
          <Button label={t('common.done')} onPress={leave} />
        ) : (
          <Button label={t('common.save')} busy={isSubmitting} onPress={submit} />
        )
      }
    >
      {added && <SavedNotice ids={added} />}
      {/* The date field lies below the screen's edge, and a reading on the wrong day gets no safety advice. */}
      {pastDay && when && when.date < now.date && !isFinished && (
        <Notice
          icon="calendar-month-outline"
          message={t('readings.otherDay', { date: formatLongDate(when.date) })}
          action={{ label: t('readings.forToday'), onPress: moveToToday }}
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
        label={t(withOther ? `readings.valueOf.${type}` : 'readings.value')}
      />
      {withOther && (
        <ValueField {...measurement} name="otherValue" type={other} label={t(`readings.valueOf.${other}`)} />
      )}
      {!stored && (
        <Button
          variant="secondary"
          icon={withOther ? 'minus' : 'plus'}
          label={t(withOther ? `readings.leaveOut.${other}` : `readings.addToo.${other}`)}
          onPress={() => {
            form.resetField('otherValue');
            form.resetField('otherShows');
            change('withOther', !withOther);
          }}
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
      {onDelete && (
        <Button
          variant="dangerLink"
          label={t('readings.editor.delete')}
          onPress={async () => (await onDelete()) && leave()}
        />
      )}
      {children}
      {advised && <AdviceSheet {...advised} onClose={closeAdvice} />}
    </Screen>
  );
};

export default ReadingForm;
