import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useHasLargeText, type IconName } from '../../components';
import { colors } from '../../constants/theme';
import { styles } from './styles';

interface RoutineHeadingProps {
  title: string;
  icon: IconName;
  isCurrent?: boolean;
  counts?: { done: number; due: number };
  /** Its button. */
  children?: ReactNode;
}

/** The count has a line of its own, so that no tick makes the heading wrap and moves the rows. */
const RoutineHeading = ({ title, icon, isCurrent, counts, children }: RoutineHeadingProps): ReactElement => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const detail = [isCurrent && t('today.now'), counts && t('today.doneOfDue', counts)].filter(Boolean).join(' · ');
  const isDone = counts && counts.done === counts.due;
  return (
    <>
      <View style={styles.heading}>
        {!hasLargeText && <Icon name={icon} size={22} color={isCurrent ? colors.cyan : colors.secondary} />}
        <View style={styles.grow}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="label" color={isDone ? 'good' : isCurrent ? 'cyan' : 'secondary'}>
              {detail}
            </Text>
          )}
        </View>
        {!hasLargeText && children}
      </View>
      {hasLargeText && children}
    </>
  );
};

export default RoutineHeading;
