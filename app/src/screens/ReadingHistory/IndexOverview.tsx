import { roundHalfUp, type IndexPair } from '@protocol/core/readings';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../components';
import { colors } from '../../constants/theme';
import { formatNumber } from '../../locales/format';
import LevelChart from '../../readings/LevelChart';

/** `pairs` are oldest first. */
const IndexOverview = ({ pairs }: { pairs: readonly IndexPair[] }): ReactElement => {
  const { t } = useTranslation();
  const levels = useMemo(
    () => pairs.map(({ glucose, index }) => ({ measuredAt: glucose.measuredAt, value: index })),
    [pairs],
  );
  return (
    <>
      <LevelChart
        title={t('readings.index.title')}
        levels={levels}
        color={colors.mint}
        formatValue={(value) => formatNumber(roundHalfUp(value, 1), 1)}
      >
        {pairs.length === 0 && <Text color="secondary">{t('readings.index.empty')}</Text>}
      </LevelChart>
      <Notice message={t('readings.index.explanation')} />
    </>
  );
};

export default IndexOverview;
