import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useClinicNews } from '../clinic/clinicNews';
import { Icon, Tappable, Text } from '../components';
import { colors, motion, radii, space } from '../constants/theme';
import { GlassBackground } from '../device/blur';
import { useTextScale } from '../device/textSize';
import MiniPlayer from './MiniPlayer';
import type { TabDefinition } from './types';

/** Five labels at their usual size just fill this width; wider screens let them grow in proportion. */
const NARROWEST_SCREEN = 320;
const LARGEST_LABEL_SCALE = 1.3;
/** Below this, a pill round the label would touch its letters, so it holds the icon alone. */
const ROOMY_SCREEN = 360;
const ICON_PILL = { width: 48, height: 30, top: 4 };

const ActivePill = ({ tab, isTight }: { tab: LayoutRectangle; isTight: boolean }): ReactElement => {
  const { spring } = motion;
  const { width, height, top } = isTight ? ICON_PILL : { ...tab, top: 0 };
  const x = tab.x + (tab.width - width) / 2;
  const position = useAnimatedStyle(() => ({
    width: withSpring(width, spring),
    transform: [{ translateX: withSpring(x, spring) }],
  }));
  return <Animated.View style={[styles.pill, { top, height }, position]} />;
};

const CapsuleTabBar = ({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement => {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const { width } = useWindowDimensions();
  const labelScale = Math.max(1, Math.min(width / NARROWEST_SCREEN, LARGEST_LABEL_SCALE));
  const isTight = width / Math.min(useTextScale(), labelScale) < ROOMY_SCREEN;
  const below = Math.max(insets.bottom, space.md);
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  const hasNews = Object.values(useClinicNews()).some(Boolean);
  const active = layouts[state.index];

  const open = (index: number): void => {
    const route = state.routes[index];
    if (!route) return;
    // The tab's stack hears this, and returns to its first page if the tab was already showing.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) navigation.navigate(route.name);
  };

  return (
    <View
      role="navigation"
      aria-label={t('common.tabBar')}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: below }]}
    >
      <View style={[styles.ground, { height: below + radii.capsule }]} />
      <MiniPlayer />
      <View style={styles.capsule}>
        <GlassBackground />
        <View>
          {active && <ActivePill tab={active} isTight={isTight} />}
          <View role="tablist" style={styles.tabs}>
            {tabs.map(({ firstPage, label, icon }, index) => {
              const isMarked = hasNews && firstPage === 'More';
              const color = index === state.index ? 'text' : 'secondary';
              return (
                <Tappable
                  key={label}
                  role="tab"
                  aria-label={t(label)}
                  aria-selected={index === state.index}
                  accessibilityHint={isMarked ? t('more.hasNews') : undefined}
                  accessibilityShowsLargeContentViewer
                  accessibilityLargeContentTitle={t(label)}
                  onPress={() => open(index)}
                  onLayout={({ nativeEvent: { layout } }) => setLayouts((known) => ({ ...known, [index]: layout }))}
                  style={styles.tab}
                >
                  <View>
                    <Icon name={icon} size={26} color={colors[color]} />
                    {isMarked && <View testID="news-mark" style={styles.mark} />}
                  </View>
                  <Text variant="captionStrong" color={color} maxScale={labelScale} numberOfLines={1}>
                    {t(label)}
                  </Text>
                </Tappable>
              );
            })}
          </View>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  // Hides the slivers of text that would show under the capsule.
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  capsule: {
    padding: space.xs,
    overflow: 'hidden',
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.glassBorder,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 60,
    paddingHorizontal: space.xs,
  },
  mark: {
    position: 'absolute',
    top: 0,
    right: -10,
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.fair,
  },
  pill: {
    position: 'absolute',
    left: 0,
    borderRadius: radii.capsule - space.xs,
    backgroundColor: colors.highlight,
  },
});

export default CapsuleTabBar;
