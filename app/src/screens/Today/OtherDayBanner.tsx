import { yearOf } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../components';
import { formatFullDate, formatLongDate, formatWeekday } from '../../locales/format';
import type { ShownDay } from './shownDay';
import { styles } from './styles';

const OtherDayBanner = ({ date, today, onBack }: ShownDay & { onBack: () => void }): ReactElement => {
  const { t } = useTranslation();
  const inWords =
    yearOf(date) === yearOf(today) ? formatLongDate(date) : `${formatWeekday(date)}, ${formatFullDate(date)}`;
  return (
    <Card tone="info" style={styles.banner}>
      <Text aria-live="polite" centered>
        {t(date > today ? 'today.futureDay' : 'today.pastDay', { date: inWords })}
      </Text>
      <Button variant="link" icon="calendar-today" label={t('today.backToToday')} onPress={onBack} />
    </Card>
  );
};

export default OtherDayBanner;
