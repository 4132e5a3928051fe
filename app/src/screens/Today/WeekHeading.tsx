import { isWithin, weekOf } from '@protocol/core/calendar';
import { LIMITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Pager from '../../components/Pager';
import { formatRange } from '../../locales/formatRange';
import type { ShownDay } from './shownDay';

const WeekHeading = ({ date, today, onStep }: ShownDay & { onStep: (step: number) => void }): ReactElement => {
  const { t } = useTranslation();
  const week = weekOf(date);
  return (
    <Pager
      short
      title={isWithin(today, week) ? t('today.thisWeek') : formatRange(week, today)}
      labels={[t('progress.previousWeek'), t('progress.nextWeek')]}
      hasEarlier={week.from > LIMITS.firstDate}
      hasLater={week.to < LIMITS.lastDate}
      onStep={onStep}
    />
  );
};

export default WeekHeading;
