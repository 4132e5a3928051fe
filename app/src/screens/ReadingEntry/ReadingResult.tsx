import type { Reading } from '@protocol/core/records';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '../../account/profile';
import { Button, ButtonRow, Card, Notice, Screen, showBanner, trySaving, useAnnouncement } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import { formatAsEntered, formatReading } from '../../locales/formatReading';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import AdviceLink from '../../readings/AdviceLink';
import ReadingFigure from '../../readings/ReadingFigure';
import { replica } from '../../store';
import ResultFacts from './ResultFacts';

interface ReadingResultProps {
  /** One reading, or the two of a sitting. */
  ids: readonly string[];
  onChange: (readings: Reading[]) => void;
  onAnother: () => void;
  children?: ReactNode;
}

const UnitOffer = ({ reading }: { reading: Reading }): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const { unit } = reading;
  const keep = (): unknown =>
    trySaving(async () => {
      await changeProfile(replica, { glucoseUnit: unit });
      showBanner({ tone: 'good', message: t('readings.result.unitKept', { unit }) });
    });
  return (
    <Notice
      icon="swap-horizontal"
      message={t('readings.result.otherUnit', { unit, shown: formatReading(reading, glucoseUnit) })}
      action={{ label: t('readings.result.keepUnit', { unit }), onPress: keep }}
    />
  );
};

/** What was stored. It has no field, so nothing on it can be changed and then lost. */
const ReadingResult = ({ ids, onChange, onAnother, children }: ReadingResultProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { glucoseUnit } = useUser();
  // Read from the store, since either can be corrected or deleted from the list below.
  const found = [useRecord('readings', ids[0]), useRecord('readings', ids[1])];
  const readings = found.filter((reading) => !!reading);
  const isGone = found.every((reading) => reading === null);
  const title = t(isGone ? 'readings.editor.deleted' : 'readings.result.title', { count: ids.length });
  useAnnouncement(readings[0] && `${title}. ${readings.map(formatAsEntered).join(', ')}`);
  const inOtherUnit = readings.find(({ type, unit, value }) => type === 'glucose' && unit !== glucoseUnit && value);

  return (
    <Screen title={title} footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      {readings[0] && (
        <Card aria-label={title}>
          {readings.map((reading) => (
            <ReadingFigure
              key={reading.id}
              label={t(`readings.valueOf.${reading.type}`)}
              reading={reading}
              glucoseUnit={reading.unit}
            />
          ))}
          <ResultFacts reading={readings[0]} />
        </Card>
      )}
      {readings.map((reading) => (
        <AdviceLink key={reading.id} reading={reading} />
      ))}
      <ButtonRow>
        {readings[0] && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('readings.result.change')}
            onPress={() => onChange(readings)}
          />
        )}
        <Button variant="secondary" icon="plus" label={t('readings.result.another')} onPress={onAnother} />
      </ButtonRow>
      {inOtherUnit && <UnitOffer reading={inOtherUnit} />}
      {children}
    </Screen>
  );
};

export default ReadingResult;
