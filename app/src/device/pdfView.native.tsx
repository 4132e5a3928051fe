import { useMemo, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { pdfPage, type PdfViewProps } from './pdfPage';

const PdfView = ({ title, base64, failureText }: PdfViewProps): ReactElement => {
  const html = useMemo(
    () => pdfPage([__PDF_WORKER__, __PDF_LIBRARY__], { title, base64, failureText }),
    [title, base64, failureText],
  );
  return <WebView accessibilityLabel={title} source={{ html }} originWhitelist={['*']} incognito />;
};

export default PdfView;
