import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../constants/theme';
import { keepCopy } from './keptFiles';
import { pdfPage, type PdfViewProps } from './pdfPage';

// Android turns HTML into a base64 address and shows nothing if that passes 20 MiB, as a report of 10 MB makes it do.
const LONGEST_ANDROID_HTML = 15_000_000;

const sourceOf = (html: string): { html: string } | { uri: string } =>
  Platform.OS === 'android' && html.length > LONGEST_ANDROID_HTML ? { uri: keepCopy('report.html', html) } : { html };

const PdfView = ({ title, base64, failureText }: PdfViewProps): ReactElement => {
  const source = useMemo(
    () => sourceOf(pdfPage([__PDF_WORKER__, __PDF_LIBRARY__], { title, base64, failureText })),
    [title, base64, failureText],
  );
  return (
    <WebView
      accessibilityLabel={title}
      source={source}
      allowFileAccess={'uri' in source}
      originWhitelist={['*']}
      // On Android it would empty the cookies of every web view, and so sign the patient out of the forum.
      incognito={Platform.OS === 'ios'}
      cacheEnabled={false}
      style={styles.page}
    />
  );
};

// A web view is white until its page is drawn.
const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });

export default PdfView;
