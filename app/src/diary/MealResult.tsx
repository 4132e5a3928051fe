import type { GuidelineWarning } from '@protocol/core/meals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../components';
import { space } from '../constants/theme';

interface MealResultProps {
  warnings: readonly GuidelineWarning[];
  /** Further pills. */
  children?: ReactNode;
}

const MealResult = ({ warnings, children }: MealResultProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.result}>
      {warnings.length === 0 && <Pill tone="good" icon="check" label={t('meals.ok')} />}
      {warnings.map((warning) => (
        <Pill key={warning} tone="fair" icon="alert-outline" label={t(`meals.warnings.${warning}`)} />
      ))}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ result: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });

export default MealResult;
