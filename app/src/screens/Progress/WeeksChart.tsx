import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { weeksEndingAt } from '@protocol/core/progress';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Loading, Section, Text } from '../../components';
import Pager from '../../components/Pager';
import { space } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../locales/format';
import { formatRange } from '../../locales/formatRange';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ShareRow from '../../progress/ShareRow';
import { daysAwayInWords } from '../../progress/tally';
import { useRatedAdherence, usePlanStart } from '../../progress/useProgress';
import WeekBars from './WeekBars';

const WEEKS = 12;

const WeeksChart = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pagesBack, setPagesBack] = useState(0);
  const [showsList, setShowsList] = useState(false);
  const start = usePlanStart();
  const today = useToday();
  const range = weeksEndingAt(shiftDate(today, -7 * WEEKS * pagesBack), WEEKS);
  const weeks = useRatedAdherence(range)?.weeks;
  const title = formatRange(range);
  const open = useCallback((monday: LocalDate) => navigation.navigate('Week', { monday }), [navigation]);
  return (
    <Section title={t('progress.twelveWeeks')}>
      <Card style={styles.card}>
        <Pager
          title={title}
          labels={[t('progress.earlierWeeks'), t('progress.laterWeeks')]}
          hasEarlier={range.from > start}
          hasLater={pagesBack > 0}
          onStep={(step) => setPagesBack(pagesBack - step)}
        />
        {weeks ? (
          <WeekBars weeks={weeks} label={t('progress.chartLabel', { range: title })} onOpen={open} />
        ) : (
          <Loading />
        )}
        <Text variant="detail" color="secondary" centered>
          {t(weeks?.some(({ away }) => away) ? 'progress.chartHintAway' : 'progress.chartHint')}
        </Text>
        <Button
          variant="link"
          label={t(showsList ? 'progress.hideList' : 'progress.showList')}
          onPress={() => setShowsList(!showsList)}
        />
      </Card>
      {showsList &&
        [...(weeks ?? [])]
          .reverse()
          .map((week) => (
            <ShareRow
              key={week.monday}
              title={t('progress.weekOf', { date: formatShortDate(week.monday) })}
              share={week}
              detail={daysAwayInWords(t, week)}
              onPress={() => open(week.monday)}
            />
          ))}
    </Section>
  );
};

const styles = StyleSheet.create({ card: { padding: space.xs, gap: 0 } });

export default WeeksChart;
