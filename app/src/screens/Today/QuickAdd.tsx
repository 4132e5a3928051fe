import type { LocalDate } from '@protocol/core/calendar';
import { READING_TYPES } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text, useHasLargeText, type Action, type IconName } from '../../components';
import { READING_SYMBOLS } from '../../constants/symbols';
import { colors } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { styles } from './styles';

/** On a past day, each record starts with its date. */
const QuickAdd = ({ pastDay }: { pastDay?: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const shortcuts: (Action & { icon: IconName; color: string })[] = [
    {
      label: t('today.meal'),
      icon: 'silverware-fork-knife',
      color: colors.mint,
      onPress: () => navigation.navigate('MealLog', { date: pastDay }),
    },
    ...READING_TYPES.map((type) => ({
      label: t(`readings.types.${type}`),
      ...READING_SYMBOLS[type],
      onPress: () => navigation.navigate('ReadingEntry', { type, date: pastDay }),
    })),
    {
      label: t('today.journal'),
      icon: 'notebook-outline',
      color: colors.action,
      onPress: () => navigation.navigate('JournalEditor', { date: pastDay }),
    },
  ];
  return (
    <View role="group" aria-label={t('today.quickAdd')} style={styles.quickAdd}>
      {shortcuts.map(({ label, icon, color, onPress }) => (
        <Tappable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.shortcut, hasLargeText && styles.twoToARow]}
        >
          <View style={styles.line}>
            <Icon name="plus" size={16} color={colors.secondary} />
            <Icon name={icon} size={22} color={color} />
          </View>
          <Text variant="captionStrong">{label}</Text>
        </Tappable>
      ))}
    </View>
  );
};

export default QuickAdd;
