import { instantOf } from '@protocol/core/calendar';
import type { IndexPair } from '@protocol/core/readings';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../components';
import TimeChart from '../../components/charts/TimeChart';
import { colors } from '../../constants/theme';
import { formatNumber } from '../../locales/format';
import { formatMeasuredAt, tickFormatFor } from '../../locales/formatReading';

/** `pairs` are oldest first. */
const IndexOverview = ({ pairs }: { pairs: readonly IndexPair[] }): ReactElement => {
  const { t } = useTranslation();
  const points = useMemo(
    () => pairs.map(({ glucose, index }) => ({ glucose, time: instantOf(glucose.measuredAt), value: index })),
    [pairs],
  );
  const formatTick = tickFormatFor(pairs[0]?.glucose, pairs.at(-1)?.glucose);
  return (
    <>
      <TimeChart
        title={t('readings.index.title')}
        points={points}
        color={colors.mint}
        formatValue={(value) => formatNumber(value, 1)}
        formatWhen={({ glucose }) => formatMeasuredAt(glucose)}
        formatTick={({ glucose }) => formatTick(glucose)}
      >
        {pairs.length === 0 && <Text color="secondary">{t('readings.index.empty')}</Text>}
      </TimeChart>
      <Notice message={t('readings.index.explanation')} />
    </>
  );
};

export default IndexOverview;
