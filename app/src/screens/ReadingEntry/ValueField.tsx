import { convertGlucose, fitsOtherUnit, otherGlucoseUnit, parseMeterNumber, shownUnit } from '@protocol/core/readings';
import { allowedRange, isInRange, UNITS, type Reading, type ReadingType, type Unit } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormTextField, Notice, SingleChoice } from '../../components';
import { formatNumber } from '../../locales/format';
import { formatLevel, formatLevelWithUnit } from '../../locales/formatReading';
import type { Draft, MeterShows, ValueName } from './draft';
import { styles } from './styles';

interface ValueFieldProps {
  control: Control<Draft, unknown, Reading[]>;
  name: ValueName;
  type: ReadingType;
  glucoseUnit: Unit;
  autoFocus: boolean;
  onUnit: (unit: Unit) => void;
  onSubmit: () => void;
}

/** One measurement: its number or HI or LO, its unit, and the way out of a slip. */
const ValueField = ({
  control,
  name,
  type,
  glucoseUnit,
  autoFocus,
  onUnit,
  onSubmit,
}: ValueFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const shows = useController({ control, name: name === 'value' ? 'shows' : 'otherShows' }).field;
  const [offersWords, setOffersWords] = useState(shows.value !== 'number');
  const unit = shownUnit(type, glucoseUnit);
  const otherUnit = otherGlucoseUnit(unit);
  const range = allowedRange(type, unit);
  const { value } = parseMeterNumber(field.value);
  const isNumber = shows.value === 'number';
  const isRefusedGlucose = type === 'glucose' && isNumber && fieldState.error?.type === 'out-of-range';
  const hint =
    type === 'glucose' && value !== undefined && isInRange(value, range)
      ? t('readings.sameAs', { value: formatLevelWithUnit(convertGlucose(value, unit, otherUnit), otherUnit) })
      : t(`readings.allowed.${type}`, { min: formatLevel(range.min, unit), max: formatLevel(range.max, unit), unit });
  const unitOffer =
    value !== undefined && fitsOtherUnit(type, value, unit)
      ? {
          label: t('readings.useOtherUnit', { value: formatNumber(value), unit: otherUnit }),
          onPress: (): void => onUnit(otherUnit),
        }
      : undefined;

  return (
    <View style={styles.group}>
      {isNumber && (
        <FormTextField
          control={control}
          name={name}
          label={t(`readings.valueOf.${type}`)}
          hint={hint}
          suffix={unit}
          large
          autoFocus={autoFocus}
          inputMode="decimal"
          selectTextOnFocus={autoFocus && !fieldState.isDirty && field.value !== ''}
          onSubmitEditing={onSubmit}
        />
      )}
      {isRefusedGlucose && (
        <Notice
          tone="fair"
          title={unitOffer && t('readings.looksLike', { unit: otherUnit })}
          message={t('readings.reallyShown', { unit })}
          action={unitOffer}
        />
      )}
      {type === 'glucose' && isNumber && (
        <SingleChoice
          label={t('readings.unit')}
          options={UNITS.map((option) => ({ value: option, label: option }))}
          value={unit}
          onChange={onUnit}
        />
      )}
      {offersWords ? (
        <SingleChoice<MeterShows>
          label={t(`readings.meterChoice.${type}`)}
          options={[
            { value: 'number', label: t('readings.aNumber') },
            { value: 'high', label: t('readings.qualifiers.high') },
            { value: 'low', label: t('readings.qualifiers.low') },
          ]}
          value={shows.value}
          onChange={shows.onChange}
        />
      ) : (
        <Button
          variant="link"
          label={t('readings.meterShows')}
          style={styles.link}
          onPress={() => setOffersWords(true)}
        />
      )}
    </View>
  );
};

export default ValueField;
