import { shownUnit, statisticsOf } from '@protocol/core/readings';
import type { Reading, ReadingType } from '@protocol/core/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, StatTile, TileRow } from '../../components';
import { useUser } from '../../hooks/useUser';
import { formatNumber, formatPercent } from '../../locales/format';
import { formatLevel } from '../../locales/formatReading';
import { useTargets } from '../../readings/useReadings';

interface StatisticsProps {
  type: ReadingType;
  /** `glucose` mixes contexts, so it has no target. */
  group: 'ketone' | 'fasting' | 'glucose';
  readings: readonly Reading[];
  /** All of the period, since a high glucose takes ketones out of target. */
  unfiltered: readonly Reading[];
}

const Statistics = ({ type, group, readings, unfiltered }: StatisticsProps): ReactElement | null => {
  const { t } = useTranslation();
  const unit = shownUnit(type, useUser().glucoseUnit);
  const targets = useTargets();
  const figures = useMemo(
    () => targets && statisticsOf(readings, targets, unit, unfiltered),
    [readings, targets, unit, unfiltered],
  );
  if (!figures) return null;
  const { count, inTarget, withTarget, percentInTarget } = figures;

  return (
    <Section title={t(`readings.history.groups.${group}`)}>
      <TileRow>
        {(['median', 'lowest', 'highest'] as const).map((name) => (
          <StatTile
            key={name}
            label={t(`readings.history.${name}`)}
            value={formatLevel(figures[name], unit)}
            detail={unit}
          />
        ))}
      </TileRow>
      <TileRow>
        <StatTile label={t('readings.history.count')} value={formatNumber(count)} />
        {group !== 'glucose' && (
          <StatTile
            label={t('readings.classes.in')}
            value={formatPercent(percentInTarget)}
            detail={t('readings.history.share', { inTarget, withTarget })}
          />
        )}
      </TileRow>
    </Section>
  );
};

export default Statistics;
