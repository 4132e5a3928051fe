import type { Share } from '@protocol/core/adherence';
import { compareWeeks, totalWithoutDaysAway, weeksEndingAt } from '@protocol/core/progress';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeaderLink, Loading, Screen } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlan } from '../../plan/usePlan';
import AdherenceCard from '../../progress/AdherenceCard';
import { useRatedAdherence } from '../../progress/useProgress';
import WeekCard from '../../progress/WeekCard';
import Details from './Details';

const Progress = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const hasPlan = usePlan().size > 0;
  const adherence = useRatedAdherence(weeksEndingAt(today, 2));
  const [lastWeek, week] = adherence?.weeks ?? [];
  const days = adherence?.days.slice(7);
  const day = days?.find(({ date }) => date === today);
  // The glance is painted before anything that reads the whole history begins.
  const showsDetails = useDeferredValue(!!adherence, false);

  const comparisonInWords = (): string | undefined => {
    if (!adherence || !days) return undefined;
    const totalOf = (ofWeek: typeof days): Share => totalWithoutDaysAway(ofWeek, today, adherence.absences);
    const comparison = compareWeeks(totalOf(days), totalOf(adherence.days.slice(0, 7)));
    const leftOut = week?.daysAway || lastWeek?.daysAway ? ` ${t('progress.compared.leftOut')}` : '';
    return comparison && t(`progress.compared.${comparison}`) + leftOut;
  };

  const renderGlance = (): ReactElement => {
    if (!day || !week || !days) return <Loading />;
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
        <AdherenceCard prominent title={t('progress.today')} share={day} />
        <WeekCard
          title={t('progress.weekSoFar')}
          week={week}
          comparison={comparisonInWords()}
          days={days}
          today={today}
        />
      </>
    );
  };

  return (
    <Screen
      title={t('progress.title')}
      actions={<HeaderLink icon="history" label={t('history.title')} onPress={() => navigation.navigate('History')} />}
    >
      {renderGlance()}
      {showsDetails && <Details hasPlan={hasPlan} />}
    </Screen>
  );
};

export default Progress;
