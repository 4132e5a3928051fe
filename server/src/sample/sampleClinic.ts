import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { dateAt, DAY_MS, livedTimeAt } from '@protocol/core/calendar';
import type { AssessmentTest } from '@protocol/core/records';
import { FileStore } from '../media/fileStore';
import { LIBRARY } from '../records/feeds';
import { RecordStore, saving } from '../records/recordStore';
import type { Services } from '../services';
import { SAMPLE_ARTICLES, SAMPLE_TOWN_HALL } from './sampleLibrary';

// The build copies this folder next to the bundle.
const RECORDINGS = new URL('sample-media/', import.meta.url);

const REPORTS = [
  { daysAgo: 180, type: 'prevention', title: 'Sample prevention report', focus: 'Begin with a daily walk.' },
  { daysAgo: 95, type: 'treatment', title: 'Sample first treatment report', focus: 'Settle into the overnight fast.' },
  { daysAgo: 10, type: 'treatment', title: 'Sample six-month report', focus: 'Keep evenings regular.' },
] as const;

const RESULTS: [test: AssessmentTest, daysAgo: number, score: number, subscores: Record<string, number>][] = [
  ['moca', 182, 23, { Attention: 4, 'Delayed recall': 2, Orientation: 6 }],
  ['moca', 97, 24, { Attention: 5, 'Delayed recall': 2, Orientation: 6 }],
  ['moca', 12, 25, { Attention: 5, 'Delayed recall': 3, Orientation: 6 }],
  ['aq21', 182, 8, { Memory: 5, Orientation: 1, 'Functional ability': 2 }],
  ['aq21', 97, 8, { Memory: 4, Orientation: 2, 'Functional ability': 2 }],
  ['aq21', 12, 6, { Memory: 4, Orientation: 1, 'Functional ability': 1 }],
  ['cns_vital_signs', 182, 91, { 'Composite memory': 86, 'Psychomotor speed': 94, 'Reaction time': 93 }],
  ['cns_vital_signs', 97, 90, { 'Composite memory': 87, 'Psychomotor speed': 92, 'Reaction time': 91 }],
  ['cns_vital_signs', 12, 95, { 'Composite memory': 92, 'Psychomotor speed': 97, 'Reaction time': 96 }],
];

const reportPdf = async ({ title, focus }: (typeof REPORTS)[number], date: string): Promise<Readable> => {
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ size: 'A5', margin: 40, info: { Title: title } });
  const section = (heading: string, text: string): void => {
    pdf.moveDown().font('Helvetica-Bold').fontSize(16).text(heading).font('Helvetica').fontSize(14).text(text);
  };
  pdf.rect(0, 0, pdf.page.width, 16).fill('#0072EF').fillColor('black');
  pdf.font('Helvetica-Bold').fontSize(22).text(title).font('Helvetica').fontSize(14).text(date);
  section('Your focus', focus);
  section('Your daily plan', 'The Today screen lists your tasks. Tick each one when it is done.');
  section('Next visit', 'In about three months. Bring your meter and your questions.');
  section('About this sample', 'This report is made up. It describes no real person and is not medical advice.');
  pdf.end();
  return Readable.from(pdf);
};

/** Three reports and three results of each test, added once. */
export const addSampleResults = async (services: Services, records: RecordStore): Promise<void> => {
  if (await records.row('reports', 'sample-0')) {
    return;
  }
  const { timezone } = await records.profile();
  const ago = (days: number): number => services.now() - days * DAY_MS;
  const files = new FileStore(services.settings, records.owner);
  const writes = RESULTS.map(([test, daysAgo, score, subscores], index) =>
    saving('assessments', { id: `sample-${index}`, test, score, subscores, takenAt: dateAt(ago(daysAgo), timezone) }),
  );
  for (const [index, report] of REPORTS.entries()) {
    const { type, title, daysAgo } = report;
    const { fileId: filePath } = await files.save('pdf', await reportPdf(report, dateAt(ago(daysAgo), timezone)));
    const publishedAt = livedTimeAt(ago(daysAgo), timezone);
    const isCurrent = index === REPORTS.length - 1;
    writes.push(saving('reports', { id: `sample-${index}`, type, title, publishedAt, isCurrent, filePath }));
  }
  await records.writeAll('server', writes);
};

export const addSampleLibrary = async (services: Services): Promise<void> => {
  const library = new RecordStore(services, LIBRARY);
  if (await library.row('content', SAMPLE_TOWN_HALL.id)) {
    return;
  }
  const files = new FileStore(services.settings, LIBRARY);
  const store = async (name: string): Promise<string> =>
    (await files.save('recording', createReadStream(new URL(name, RECORDINGS)))).fileId;
  const recordings = { mediaUrl: await store('sample-town-hall.mp4'), audioUrl: await store('sample-town-hall.mp3') };
  await library.writeAll(
    'server',
    [{ ...SAMPLE_TOWN_HALL, ...recordings }, ...SAMPLE_ARTICLES].map((item, index) =>
      saving('content', { ...item, publishedAt: new Date(services.now() - (index + 1) * DAY_MS).toISOString() }),
    ),
  );
};
