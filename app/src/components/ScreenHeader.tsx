import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../constants/theme';
import IconButton from './IconButton';
import Text from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Replaces going back a screen, for a screen with steps of its own. */
  onBack?: () => void;
}

const ScreenHeader = ({ title, actions, onBack }: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const goBack = onBack ?? (isFirst ? undefined : navigation.goBack);
  return (
    <View style={[styles.header, goBack && styles.withBack]}>
      {goBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
      <Text variant={goBack ? 'figure' : 'title'} heading={1} maxScale={1.4} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target + space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingBottom: space.xs,
  },
  withBack: { paddingLeft: space.xs },
  title: { flex: 1 },
});

export default ScreenHeader;
