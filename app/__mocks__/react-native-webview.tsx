import { File } from 'expo-file-system';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';

const LONGEST_DATA_URL = 20 * 1024 * 1024;

/** For tests: the jar that all web views share. */
export const cookies = new Set<string>();

const pageOf = ({ source: { html, uri }, allowFileAccess }) => {
  if (Platform.OS !== 'android') return html;
  // Android turns HTML into a base64 address, and drops one that is too long.
  if (html) return (html.length * 4) / 3 <= LONGEST_DATA_URL ? html : undefined;
  return allowFileAccess && uri.startsWith('file:') ? Buffer.from(new File(uri).bytesSync()).toString() : undefined;
};

export const WebView = (props) => {
  useEffect(() => {
    if (props.incognito && Platform.OS === 'android') cookies.clear();
  }, [props.incognito]);
  return <View testID="web-view" loadedPage={pageOf(props)} {...props} />;
};
