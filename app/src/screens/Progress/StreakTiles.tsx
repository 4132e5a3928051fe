import type { Marks, Plan } from '@protocol/core/adherence';
import type { DateRange } from '@protocol/core/calendar';
import { streaksOf, type Streaks } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StatTile, Text, TileRow } from '../../components';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { useFigure, usePlanStart } from '../../progress/useProgress';

const streaksUntil = (plan: Plan, marks: Marks, { to }: DateRange): Streaks => streaksOf(plan, marks, to);

const StreakTiles = (): ReactElement => {
  const { t } = useTranslation();
  const streaks = useFigure({ from: usePlanStart(), to: useToday() }, streaksUntil);
  const inDays = (count?: number): string => (count === undefined ? '…' : t('progress.days', { count }));
  return (
    <Card aria-label={t('progress.streaks')}>
      <TileRow>
        <StatTile
          icon="calendar-check"
          iconColor={colors.good}
          value={inDays(streaks?.current)}
          label={t('progress.currentStreak')}
        />
        <StatTile
          icon="trophy-outline"
          iconColor={colors.fair}
          value={inDays(streaks?.best)}
          label={t('progress.bestStreak')}
        />
      </TileRow>
      <Text variant="detail" color="secondary" centered>
        {t('progress.streakHint')}
      </Text>
    </Card>
  );
};

export default StreakTiles;
