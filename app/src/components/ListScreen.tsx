import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import Screen, { useBodyPadding } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { keyboardScrolling } from './ScrollBody';

interface ListScreenProps<Item> extends ScreenHeaderProps, Omit<FlashListProps<Item>, 'children'> {
  footer?: ReactNode;
  listRef?: Ref<FlashListRef<Item>>;
  /** Stays above the rows while they scroll. */
  pinned?: ReactNode;
  /** Shown above the rows, and scrolls with them. */
  children?: ReactNode;
}

const RowGap = (): ReactElement => <View style={styles.gap} />;

/** A screen whose body is a long list, of which only the rows in view are mounted. */
const ListScreen = <Item,>({
  title,
  actions,
  onBack,
  footer,
  listRef,
  pinned,
  children,
  ...list
}: ListScreenProps<Item>): ReactElement => (
  <Screen
    title={title}
    actions={actions}
    onBack={onBack}
    footer={footer}
    pinned={pinned ? <View style={styles.pinned}>{pinned}</View> : null}
    scroll={false}
  >
    <FlashList
      ref={listRef}
      {...keyboardScrolling}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useBodyPadding(!!footer)}
      // Left on, a row added at the top would land above the view.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={children ? <View style={styles.top}>{children}</View> : null}
      {...list}
    />
  </Screen>
);

const styles = StyleSheet.create({
  gap: { height: space.sm },
  pinned: { gap: space.xs, paddingHorizontal: space.gutter },
  top: { gap: space.lg, paddingBottom: space.lg },
});

export default ListScreen;
