import { laterDate, shiftDate } from '@protocol/core/calendar';
import { slipsIn } from '@protocol/core/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen, Section, Text, TextTabs } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatMediumDate, formatWeekdayNumber } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ShareRow from '../../progress/ShareRow';
import { useFigure, usePlanStart } from '../../progress/useProgress';

const PERIODS = ['four', 'twelve', 'all'] as const;
const DAYS = { four: 28, twelve: 84 };

const WhatSlips = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('four');
  const today = useToday();
  const start = usePlanStart();
  const from = period === 'all' ? start : laterDate(start, shiftDate(today, 1 - DAYS[period]));
  const slips = useFigure({ from, to: today }, slipsIn);
  return (
    <Screen title={t('progress.slips.title')}>
      <TextTabs
        label={t('progress.slips.period')}
        options={PERIODS.map((value) => ({ value, label: t(`progress.slips.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {!slips && <Loading />}
      {slips?.byTask.length === 0 && <EmptyState icon="calendar-blank-outline" message={t('progress.slips.empty')} />}
      {!!slips?.byTask.length && (
        <>
          <Text variant="detail" color="secondary">
            {t('progress.slips.order', { from: formatMediumDate(from) })}
          </Text>
          <Section title={t('progress.slips.byTask')}>
            {slips.byTask.map(({ subject: { taskId, title }, ...share }) => (
              <ShareRow
                key={taskId}
                title={title}
                share={share}
                onPress={() => navigation.push('TaskProgress', { taskId })}
              />
            ))}
          </Section>
          <Section title={t('progress.slips.bySlot')}>
            {slips.bySlot.map((slip) => (
              <ShareRow key={slip.subject} title={t(`tasks.slots.${slip.subject}`)} share={slip} />
            ))}
          </Section>
          <Section title={t('progress.slips.byKind')}>
            {slips.byKind.map((slip) => (
              <ShareRow key={slip.subject} title={t(`tasks.kinds.${slip.subject}`)} share={slip} />
            ))}
          </Section>
          <Section title={t('progress.slips.byWeekday')}>
            {slips.byWeekday.map((slip) => (
              <ShareRow key={slip.subject} title={formatWeekdayNumber(slip.subject)} share={slip} />
            ))}
          </Section>
        </>
      )}
    </Screen>
  );
};

export default WhatSlips;
