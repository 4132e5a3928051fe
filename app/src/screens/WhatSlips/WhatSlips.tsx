import { MONDAY_FIRST, wholeWeeksOf } from '@protocol/core/adherence';
import { laterDate } from '@protocol/core/calendar';
import { slipsIn, type Slips } from '@protocol/core/progress';
import { SLOTS, TASK_KINDS } from '@protocol/core/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen, Text, TextTabs } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatMediumDate, formatWeekdayNumber } from '../../locales/format';
import { useAbsences, usePlan } from '../../plan/usePlan';
import { useMarks, usePlanStart } from '../../progress/useProgress';
import { periodStart } from '../../sharing/usePeriod';
import Findings from './Findings';
import ItemSlips from './ItemSlips';
import ShareTable from './ShareTable';

const PERIODS = ['month', 'quarter', 'all'] as const;
const LOWEST_SHOWN = 5;

const Breakdown = ({ slips }: { slips: Slips }): ReactElement => {
  const { t } = useTranslation();
  const { byItem, bySlot, byWeekday, byKind } = slips;
  return (
    <>
      <Findings slips={slips} />
      <ItemSlips
        title={t('progress.slips.byTask')}
        items={byItem.filter(({ subject }) => subject.standing === 'active')}
        first={LOWEST_SHOWN}
      />
      <ShareTable
        title={t('progress.slips.bySlot')}
        slips={bySlot}
        order={SLOTS}
        nameOf={(slot) => t(`tasks.slots.${slot}`)}
      />
      <ShareTable
        title={t('progress.slips.byWeekday')}
        slips={byWeekday}
        order={MONDAY_FIRST}
        nameOf={formatWeekdayNumber}
      />
      <ShareTable
        title={t('progress.slips.byKind')}
        slips={byKind}
        order={TASK_KINDS}
        nameOf={(kind) => t(`tasks.kinds.${kind}`)}
      />
      <ItemSlips
        title={t('progress.slips.ended')}
        items={byItem.filter(({ subject }) => subject.standing !== 'active')}
        first={LOWEST_SHOWN}
      />
    </>
  );
};

const WhatSlips = (): ReactElement => {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const today = useToday();
  const start = usePlanStart();
  const from = period === 'all' ? start : laterDate(start, periodStart(period, today));
  const plan = usePlan();
  const absences = useAbsences();
  const marks = useMarks(wholeWeeksOf({ from, to: today }));
  const slips = useMemo(
    () => marks && absences && slipsIn({ plan, marks, absences, today }, { from, to: today }),
    [plan, marks, absences, from, today],
  );
  return (
    <Screen title={t('progress.slips.title')}>
      <TextTabs
        label={t('progress.slips.period')}
        options={PERIODS.map((value) => ({ value, label: t(`progress.slips.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {!slips && <Loading />}
      {slips?.total.due === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          message={t('progress.slips.empty')}
          hint={t('progress.slips.emptyHint')}
        />
      )}
      {!!slips?.total.due && (
        <>
          <Text variant="detail" color="secondary">
            {t('progress.slips.counted', { from: formatMediumDate(from), count: slips.daysAway })}
          </Text>
          <Breakdown slips={slips} />
        </>
      )}
    </Screen>
  );
};

export default WhatSlips;
