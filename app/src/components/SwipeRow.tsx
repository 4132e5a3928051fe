import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii, space } from '../constants/theme';
import Icon from './Icon';
import Tappable, { SwipedAsideContext } from './Tappable';
import Text from './Text';

interface SwipeRowProps {
  onDelete: () => void;
  children: ReactNode;
}

let openRow: SwipeableMethods | null = null;

/** A swipe to the left reveals Delete. It is a shortcut: the record's own screen must offer Delete too. */
const SwipeRow = ({ onDelete, children }: SwipeRowProps): ReactElement => {
  const { t } = useTranslation();
  const row = useRef<SwipeableMethods>(null);
  // The button exists only once revealed, so that screen readers and the Tab key do not meet it under every row.
  const [revealed, setRevealed] = useState(false);

  const reveal = (): void => {
    if (openRow !== row.current) openRow?.close();
    openRow = row.current;
    setRevealed(true);
  };
  const remove = (): void => {
    row.current?.reset();
    setRevealed(false);
    onDelete();
  };
  const renderAction = (): ReactElement => (
    <View style={styles.slot}>
      {revealed && (
        <Tappable onPress={remove} style={styles.action}>
          <Icon name="trash-can-outline" />
          <Text variant="captionStrong" maxScale={1.5}>
            {t('common.delete')}
          </Text>
        </Tappable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={reveal}
      onSwipeableClose={() => setRevealed(false)}
    >
      <SwipedAsideContext value={revealed}>{children}</SwipedAsideContext>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  slot: { width: 104, paddingLeft: space.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
});

export default SwipeRow;
