import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import RowBody, { rowSurface, type RowWords } from './RowBody';
import Tappable from './Tappable';
import Text from './Text';

interface SwitchRowProps extends RowWords {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Its knob is drawn, because a system switch would be a second control inside it. */
const SwitchRow = ({ label, detail, value, disabled, onChange }: SwitchRowProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowSurface}
    >
      <RowBody label={label} detail={detail} />
      <View style={styles.state}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
        <Text variant="caption" color="secondary">
          {t(value ? 'common.on' : 'common.off')}
        </Text>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  state: { alignItems: 'center' },
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.actionFill },
  knob: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.text },
});

export default SwitchRow;
