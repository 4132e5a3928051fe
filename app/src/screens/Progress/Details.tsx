import { datesIn, laterDate, monthOf, shiftDate, type Month } from '@protocol/core/calendar';
import { firstDayOf } from '@protocol/core/progress';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuRow, Section } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlan } from '../../plan/usePlan';
import DayRow from '../../progress/DayRow';
import MonthCalendar from '../../progress/MonthCalendar';
import { GRADE_LEGEND, useMonth } from '../../progress/useMonth';
import { useLogCounts, usePlanStart } from '../../progress/useProgress';
import FastingCard from './FastingCard';
import ReadingsCard from './ReadingsCard';
import StreakTiles from './StreakTiles';
import WeeksChart from './WeeksChart';

const LATEST_DAYS = 3;

const Calendar = (): ReactElement => {
  const today = useToday();
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? monthOf(today);
  return (
    <MonthCalendar
      month={month}
      marks={useMonth(month)?.marks}
      legend={GRADE_LEGEND}
      firstDay={usePlanStart()}
      today={today}
      onChange={setChosen}
    />
  );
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
      <ReadingsCard />
      <FastingCard />
      {hasPlan && (
        <>
          <MenuRow
            icon="magnify"
            label={t('progress.slips.title')}
            detail={t('progress.slips.hint')}
            onPress={() => navigation.navigate('WhatSlips')}
          />
          <Section title={t('progress.calendar')}>
            <Calendar />
            <Button
              variant="secondary"
              icon="calendar-month-outline"
              label={t('progress.everyMonth')}
              onPress={() => navigation.navigate('Calendar')}
            />
          </Section>
          <StreakTiles />
          <WeeksChart />
        </>
      )}
      <LatestDays />
      <Section title={t('progress.toShare')}>
        <MenuRow
          icon="file-document-outline"
          label={t('progress.visitSummary')}
          detail={t('progress.visitSummaryHint')}
          onPress={() => navigation.navigate('VisitSummary')}
        />
        <MenuRow
          icon="clipboard-list-outline"
          label={t('currentPlan.title')}
          detail={t('currentPlan.hint')}
          onPress={() => navigation.navigate('CurrentPlan')}
        />
      </Section>
    </>
  );
};

export default memo(Details);
