import { daysBetween, mondayOf } from '@protocol/core/calendar';
import { weeksEndingAt } from '@protocol/core/progress';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen, Text } from '../../components';
import { useShownAdherence, useShownPlan } from '../../hooks/useProgress';
import { useHasDownloaded, useIsOffline } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import AdherenceCard from '../shared/progress/AdherenceCard';
import WeekCard from '../shared/progress/WeekCard';
import Details from './Details';

const Progress = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const hasPlan = useShownPlan().size > 0;
  const [hasDownloaded, isOffline] = [useHasDownloaded(), useIsOffline()];
  const adherence = useShownAdherence(weeksEndingAt(today, 2));
  const [lastWeek, week] = adherence?.weeks ?? [];
  const days = adherence?.days.slice(7);
  const day = days?.[daysBetween(mondayOf(today), today)];
  // The glance is painted before anything that reads the whole history begins.
  const showsDetails = useDeferredValue(!!adherence, false);

  const renderGlance = (): ReactElement => {
    if (!day || !week || !days || (!hasPlan && !hasDownloaded && !isOffline)) return <Loading />;
    if (!hasPlan) {
      const action = { label: t('tasks.add'), onPress: () => navigation.navigate('TaskEditor') };
      return (
        <EmptyState
          icon="chart-box-outline"
          message={t('progress.empty')}
          hint={t('progress.emptyHint')}
          action={action}
        />
      );
    }
    return (
      <>
        <AdherenceCard prominent title={t('progress.today')} share={day}>
          {day.done + day.skipped < day.due && (
            <Text variant="detail" color="secondary">
              {t('progress.dayGoesOn')}
            </Text>
          )}
        </AdherenceCard>
        <WeekCard title={t('progress.weekSoFar')} week={week} lastWeek={lastWeek} days={days} today={today} />
      </>
    );
  };

  return (
    <Screen title={t('progress.title')}>
      {renderGlance()}
      {showsDetails && <Details hasPlan={hasPlan} />}
    </Screen>
  );
};

export default Progress;
