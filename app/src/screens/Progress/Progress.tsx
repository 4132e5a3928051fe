import { percentOf } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Screen } from '../../components';
import { useAdherenceIn } from '../../hooks/useAdherenceIn';
import { useToday } from '../../hooks/useToday';
import { formatPercent } from '../../locales/format';
import AdherenceCard from './AdherenceCard';

const Progress = (): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const adherence = useAdherenceIn({ from: today, to: today });
  const [day, week] = [adherence?.days[0], adherence?.weeks[0]];
  const fullWeek =
    week && week.fullWeekDue > week.due
      ? t('progress.fullWeek', {
          percent: formatPercent(percentOf(week.done, week.fullWeekDue)),
          done: week.done,
          due: week.fullWeekDue,
        })
      : undefined;
  return (
    <Screen title={t('progress.title')}>
      {day && week ? (
        <>
          <AdherenceCard title={t('progress.today')} tally={day} />
          <AdherenceCard title={t('progress.weekSoFar')} tally={week} footnote={fullWeek} />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default Progress;
