import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import Text from './Text';

const Loading = ({ message }: { message?: string }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text color="secondary" centered>
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ loading: { alignItems: 'center', gap: space.md, padding: space.xxl } });

export default Loading;
