import { streaksOf } from '@protocol/core/progress';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StatTile, Text, TileRow } from '../../components';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { useAbsences, usePlan } from '../../plan/usePlan';
import { useMarks, usePlanStart } from '../../progress/useProgress';

const StreakTiles = (): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const plan = usePlan();
  const absences = useAbsences();
  const marks = useMarks({ from: usePlanStart(), to: today });
  const streaks = useMemo(
    () => marks && absences && streaksOf(plan, marks, today, absences),
    [plan, marks, today, absences],
  );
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
