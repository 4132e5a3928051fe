import { zodResolver } from '@hookform/resolvers/zod';
import { decimalsOf, shownUnit } from '@protocol/core/readings';
import { allowedRange, READING_CONTEXTS, READING_TYPES, UNITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  FormTextField,
  Screen,
  showBanner,
  SingleChoice,
  TextTabs,
  trySaving,
  useLeaveGuard,
} from '../../components';
import { useAddReading } from '../../hooks/useReadings';
import { useUser } from '../../hooks/useUser';
import { formatNumber } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { readingForm } from './readingForm';
import RecentReadings from './RecentReadings';

const ReadingEntry = ({ route }: RouteProps<'ReadingEntry'>): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const addReading = useAddReading();
  const { control, handleSubmit, reset, getValues, formState } = useForm({
    resolver: zodResolver(readingForm),
    defaultValues: { type: route.params.type, unit: glucoseUnit, context: 'random', value: '', note: '' },
  });
  const type = useController({ control, name: 'type' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  const context = useController({ control, name: 'context' }).field;
  useLeaveGuard(Boolean(formState.dirtyFields.value || formState.dirtyFields.note));

  const measuredIn = shownUnit(type.value, unit.value);
  const { min, max } = allowedRange(type.value, measuredIn);
  const decimals = decimalsOf(measuredIn);

  const submit = handleSubmit(async (measurement) => {
    if (!(await trySaving(() => addReading(measurement)))) return;
    reset({ ...getValues(), value: '', note: '' });
    Keyboard.dismiss();
    showBanner({ tone: 'good', message: t('readings.saved') });
  });

  return (
    <Screen
      title={t('readings.title')}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />}
    >
      <TextTabs
        label={t('readings.type')}
        options={READING_TYPES.map((value) => ({ value, label: t(`readings.types.${value}`) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        control={control}
        name="value"
        label={t('readings.value')}
        hint={t('readings.allowed', {
          min: formatNumber(min, decimals),
          max: formatNumber(max, decimals),
          unit: measuredIn,
        })}
        suffix={measuredIn}
        large
        autoFocus
        inputMode="decimal"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      {type.value === 'glucose' && (
        <SingleChoice
          label={t('readings.unit')}
          options={UNITS.map((value) => ({ value, label: value }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      )}
      <SingleChoice
        label={t('readings.context')}
        options={READING_CONTEXTS.map((value) => ({ value, label: t(`readings.contexts.${value}`) }))}
        value={context.value}
        onChange={context.onChange}
      />
      <FormTextField control={control} name="note" label={t('readings.note')} />
      <RecentReadings />
    </Screen>
  );
};

export default ReadingEntry;
