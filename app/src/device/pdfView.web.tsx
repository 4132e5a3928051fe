import { useEffect, useState, type ReactElement } from 'react';
import Loading from '../components/Loading';
import { pdfPage, type PdfViewProps } from './pdfPage';

const FRAME = { flex: 1, border: 0 };

const PdfView = ({ title, base64, failureText }: PdfViewProps): ReactElement => {
  const [page, setPage] = useState<string>();
  useEffect(() => {
    // PDF.js is as large as the rest of the app, so it is read only when a report is opened.
    void Promise.all([
      import('pdfjs-dist/legacy/build/pdf.worker.min.mjs?raw'),
      import('pdfjs-dist/legacy/build/pdf.min.mjs?raw'),
    ])
      .then((files) => files.map((file) => file.default))
      .catch(() => [])
      .then((pdfJs) => setPage(pdfPage(pdfJs, { title, base64, failureText })));
  }, [title, base64, failureText]);
  return page ? <iframe title={title} sandbox="allow-scripts" srcDoc={page} style={FRAME} /> : <Loading />;
};

export default PdfView;
