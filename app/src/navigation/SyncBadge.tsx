import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pill, useAnnouncement } from '../components';
import { useSession } from '../hooks/useSession';
import { useIsOffline, useNeedsUpdate } from '../hooks/useSyncStatus';

/** Lies over the strip that every screen leaves free above its title. */
const SyncBadge = (): ReactElement => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isExpired = useSession().status === 'expired';
  const needsUpdate = useNeedsUpdate();
  const cause = (isExpired && 'expired') || (needsUpdate && 'update') || (isOffline && 'offline');
  const label = cause ? t(`sync.badge.${cause}`) : undefined;
  useAnnouncement(label);
  return (
    <View testID="sync-badge" role="status" aria-live="polite" style={[styles.strip, { top: top + 2 }]}>
      {label && <Pill tone="fair" icon="cloud-off-outline" label={label} maxScale={1.2} />}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default SyncBadge;
