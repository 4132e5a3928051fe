import { countDayTasks, type DayTask } from '@protocol/core/adherence';
import { lastTickOf } from '@protocol/core/today';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cardSurface, Icon, Tappable, Text, useHasLargeText } from '../../components';
import { tinted } from '../../components/Card';
import { colors } from '../../constants/theme';
import { formatLivedTime } from '../../locales/format';
import { styles } from './styles';

interface FoldLineProps {
  title: string;
  items: readonly DayTask[];
  isUnfolded: boolean;
  onPress: () => void;
}

/** A whole routine in a line. Unfolded, it stays short, so that no tick changes its height. */
const FoldLine = ({ title, items, isUnfolded, onPress }: FoldLineProps): ReactElement => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const counts = { ...countDayTasks(items), routine: title };
  const isOpen = counts.open > 0;
  const lastTick = lastTickOf(items);
  const optional = items.filter(({ week, status, outcome }) => week && status !== 'open' && outcome === 'open');
  const details = [
    counts.skipped > 0 && t('today.skippedCount', counts),
    optional.length > 0 && t('today.fold.optional', { titles: optional.map(({ task }) => task.title).join(', ') }),
  ].filter(Boolean);
  const describe = (): string => {
    if (isOpen && !(isUnfolded && hasLargeText)) return t('today.fold.open', counts);
    return lastTick && !isUnfolded
      ? t('today.fold.finishedAt', { ...counts, time: formatLivedTime(lastTick) })
      : t('today.fold.finished', counts);
  };
  return (
    <Tappable
      aria-expanded={isUnfolded}
      onPress={onPress}
      style={[cardSurface, styles.foldLine, isOpen && tinted('fair')]}
    >
      {!hasLargeText && (
        <Icon name={isOpen ? 'clock-alert-outline' : 'check-circle'} color={isOpen ? colors.fair : colors.good} />
      )}
      <View style={styles.grow}>
        <Text variant="strong">{describe()}</Text>
        {!isUnfolded && details.length > 0 && (
          <Text variant="detail" color="secondary">
            {details.join(' · ')}
          </Text>
        )}
      </View>
      <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} color={colors.secondary} />
    </Tappable>
  );
};

export default FoldLine;
