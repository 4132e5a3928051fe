import type { GuidelineWarning } from '@protocol/core/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../components';
import { space } from '../constants/theme';

const MealResult = ({ warnings }: { warnings: readonly GuidelineWarning[] }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.result}>
      {warnings.length === 0 && <Pill tone="good" icon="check" label={t('meals.ok')} />}
      {warnings.map((warning) => (
        <Pill key={warning} tone="fair" icon="alert-outline" label={t(`meals.warnings.${warning}`)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ result: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });

export default MealResult;
