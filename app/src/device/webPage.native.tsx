import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

/** Another site, inside the app. It is given its address and nothing else. */
const WebPage = ({ url, openLabel }: { url: string; openLabel: string }): ReactElement => (
  <WebView
    accessibilityLabel={openLabel}
    source={{ uri: url }}
    startInLoadingState
    allowsBackForwardNavigationGestures
  />
);

export default WebPage;
