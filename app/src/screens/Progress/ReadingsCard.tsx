import { READING_TYPES } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loading, StatTile, Text, TileRow } from '../../components';
import { READING_SYMBOLS } from '../../constants/symbols';
import { useUser } from '../../hooks/useUser';
import { formatMediumDate } from '../../locales/format';
import { formatReading } from '../../locales/formatReading';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import MarkPill from '../../readings/MarkPill';
import { useLatestReadings, useTargets } from '../../readings/useReadings';

// Many test one type daily and the other now and then, so the search widens when it must.
const [SEARCHED_FIRST, SEARCHED_AT_MOST] = [30, 500];

/** The latest of each type, and the way to the full history. */
const ReadingsCard = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { glucoseUnit } = useUser();
  const targets = useTargets();
  const recent = useLatestReadings(SEARCHED_FIRST);
  const lacksAType = !!recent && new Set(recent.map(({ type }) => type)).size < READING_TYPES.length;
  const readings = useLatestReadings(lacksAType ? SEARCHED_AT_MOST : SEARCHED_FIRST) ?? recent;
  const latest = READING_TYPES.flatMap((type) => readings?.find((reading) => reading.type === type) ?? []);

  return (
    <Card>
      <Text variant="heading" heading={2}>
        {t('readings.card.title')}
      </Text>
      {!readings && <Loading />}
      {readings?.length === 0 && <Text color="secondary">{t('readings.none')}</Text>}
      {latest.length > 0 && (
        <TileRow>
          {latest.map((reading) => (
            <StatTile
              key={reading.type}
              icon={READING_SYMBOLS[reading.type].icon}
              iconColor={READING_SYMBOLS[reading.type].color}
              value={formatReading(reading, glucoseUnit)}
              label={t(`readings.types.${reading.type}`)}
              detail={formatMediumDate(reading.measuredAt)}
            >
              <MarkPill reading={reading} targets={targets} />
            </StatTile>
          ))}
        </TileRow>
      )}
      <Button
        variant="secondary"
        label={t('readings.card.open')}
        onPress={() => navigation.navigate('ReadingHistory', { type: latest[0]?.type })}
      />
    </Card>
  );
};

export default ReadingsCard;
