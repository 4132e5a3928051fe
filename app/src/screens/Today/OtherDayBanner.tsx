import { yearOf } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Tappable, Text } from '../../components';
import { formatFullDate, formatLongDate, formatWeekday } from '../../locales/format';
import type { ShownDay } from './shownDay';
import { styles } from './styles';

/** It never scrolls away, so its text is capped to leave the day room. */
const MAX_SCALE = 1.3;

const OtherDayBanner = ({ date, today, onBack }: ShownDay & { onBack: () => void }): ReactElement => {
  const { t } = useTranslation();
  const inWords =
    yearOf(date) === yearOf(today) ? formatLongDate(date) : `${formatWeekday(date)}, ${formatFullDate(date)}`;
  return (
    <Card tone="info" style={styles.banner}>
      <Text variant="detail" maxScale={MAX_SCALE} aria-live="polite" style={styles.grow}>
        {t('today.otherDay', { date: inWords })}
      </Text>
      <Tappable onPress={onBack} style={styles.bannerButton}>
        <Text variant="strong" color="action" maxScale={MAX_SCALE} centered>
          {t('today.backToToday')}
        </Text>
      </Tappable>
    </Card>
  );
};

export default OtherDayBanner;
