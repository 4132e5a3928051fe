import CookieManager from '@preeternal/react-native-cookie-manager';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import LoadFailure from '../components/LoadFailure';
import Loading from '../components/Loading';
import { colors, space } from '../constants/theme';
import type { WebPageProps } from './webPage.types';

export const signOutOfSites = async (): Promise<void> => void (await CookieManager.clearAllStores());

// No library reaches a site's storage on Android, so an empty page at the site's address erases it.
const ERASER = `<script>
(async () => {
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
  for (const name of await caches.keys()) await caches.delete(name);
  for (const worker of await navigator.serviceWorker.getRegistrations()) await worker.unregister();
})().finally(() => ReactNativeWebView.postMessage('erased'));
</script>`;

/** The cookies go here too, since a sign-out may have failed to clear them, or come before the app did so. */
const Eraser = ({ url, onErased }: Pick<WebPageProps, 'url' | 'onErased'>): ReactElement => {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const fail = (): void => setHasFailed(true);
  return hasFailed ? (
    <View style={styles.failure}>
      <LoadFailure hint={t('common.loadFailedHint')} onRetry={() => setHasFailed(false)} />
    </View>
  ) : (
    <WebView
      source={{ html: ERASER, baseUrl: url }}
      style={styles.blank}
      onMessage={() => void signOutOfSites().then(onErased, fail)}
      onError={fail}
    />
  );
};

/** Another site, inside the app. It is given its address and nothing else. */
const WebPage = ({ url, title, mustErase, onErased }: WebPageProps): ReactElement => {
  const { t } = useTranslation();
  const site = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const { bottom } = useSafeAreaInsets();

  // Android's back button steps back through the site before it closes it.
  useEffect(() => {
    if (!canGoBack) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      site.current?.goBack();
      return true;
    });
    return () => listener.remove();
  }, [canGoBack]);

  if (mustErase) return <Eraser url={url} onErased={onErased} />;
  return (
    <WebView
      ref={site}
      accessibilityLabel={title}
      source={{ uri: url }}
      containerStyle={{ marginBottom: bottom }}
      startInLoadingState
      allowsBackForwardNavigationGestures
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      renderLoading={() => (
        <View style={styles.cover}>
          <Loading />
        </View>
      )}
      renderError={() => (
        <View style={styles.cover}>
          <LoadFailure hint={t('common.checkConnection')} onRetry={() => site.current?.reload()} />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  blank: { backgroundColor: colors.page },
  failure: { padding: space.gutter },
  cover: { position: 'absolute', inset: 0, padding: space.gutter, backgroundColor: colors.page },
});

export default WebPage;
