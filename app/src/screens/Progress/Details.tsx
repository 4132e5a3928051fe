import { wholeWeeksOf } from '@protocol/core/adherence';
import { datesIn, laterDate, monthOf, rangeOfMonth, shiftDate, type Month } from '@protocol/core/calendar';
import { firstDayOf } from '@protocol/core/progress';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuRow, Section } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlan } from '../../plan/usePlan';
import DayRow from '../../progress/DayRow';
import MonthCalendar from '../../progress/MonthCalendar';
import { useAdherenceIn, useLogCounts, usePlanStart } from '../../progress/useProgress';
import ReadingsCard from './ReadingsCard';
import StreakTiles from './StreakTiles';
import WeeksChart from './WeeksChart';

const LATEST_DAYS = 3;

const Calendar = (): ReactElement => {
  const today = useToday();
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? monthOf(today);
  const days = useAdherenceIn(wholeWeeksOf(rangeOfMonth(month)))?.days;
  return <MonthCalendar month={month} days={days} firstDay={usePlanStart()} today={today} onChange={setChosen} />;
};

const LatestDays = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const logs = useLogCounts();
  const firstDay = firstDayOf(usePlan(), logs ? Object.values(logs) : [], today);
  const dates = datesIn({ from: laterDate(firstDay, shiftDate(today, 1 - LATEST_DAYS)), to: today }).reverse();
  return (
    <Section title={t('progress.latestDays')}>
      {dates.map((date) => (
        <DayRow key={date} date={date} logs={logs} />
      ))}
      <Button
        variant="secondary"
        icon="history"
        label={t('progress.wholeHistory')}
        onPress={() => navigation.navigate('History')}
      />
    </Section>
  );
};

const Details = ({ hasPlan }: { hasPlan: boolean }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {hasPlan && (
        <>
          <MenuRow
            icon="magnify"
            label={t('progress.slips.title')}
            detail={t('progress.slips.hint')}
            onPress={() => navigation.navigate('WhatSlips')}
          />
          <WeeksChart />
          <Section title={t('progress.calendar')}>
            <Calendar />
            <StreakTiles />
          </Section>
        </>
      )}
      <LatestDays />
      <ReadingsCard />
      <MenuRow
        icon="file-document-outline"
        label={t('progress.visitSummary')}
        detail={t('progress.visitSummaryHint')}
        onPress={() => navigation.navigate('VisitSummary')}
      />
    </>
  );
};

export default memo(Details);
