import { fullPatient, newPatient } from './patients';
import { choose, fill, offline, see, stop, tab, upload } from './steps';

const meterFile = (rows) => ({
  name: 'readings-from-my-meter-march.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(`Date;Time;Glucose\n${rows}`),
});

export const dailyTours = {
  'a first day': [
    newPatient,
    stop('Today, empty', see('No tasks yet')),
    stop('TaskList, empty', 'All tasks'),
    stop('TaskEditor, new', 'Add task'),
    stop('TaskEditor, with errors', choose('Supplement'), choose('Chosen days'), 'Add reminder', 'Save'),
    stop('TaskEditor + ConfirmHost', 'Back'),
    stop('ReadingEntry, empty', 'Leave', 'Back', 'Glucose'),
    stop('ReadingEntry, out of range', fill('Value', '700'), 'Save', see('Value out of range')),
    stop('ReadingEntry + AdviceSheet', fill('Value', '45'), 'Save'),
  ],
  'progress with no records': [
    newPatient,
    stop('Progress, empty', tab('Progress')),
    stop('History, empty', 'Whole history'),
    stop('Day, empty', /^Thursday/),
    stop('ExportTasks, empty', 'Back', 'Export'),
    stop('ReadingHistory, empty', 'Back', 'Back', 'All readings'),
    stop('ExportReadings, empty', 'Import, share', /^Export readings/),
    stop('ImportReadings, empty', 'Back', 'Import, share', /^Import readings/),
    stop('ImportReadings, asking', upload('Choose a file', meterFile('03/04/2026;07:00;95\n04/04/2026;07:00;700'))),
    stop('ImportReadings, preview', /day first/, see('Add 1 reading')),
    stop('ImportReadings, done', 'Add 1 reading', see('Your last import')),
  ],
  'an ordinary day': [
    fullPatient,
    stop('Today, full and offline', see('Fasting window'), offline, see('Offline — will sync')),
    stop('Today + TaskOptions', /^Options for Phosphatidylcholine/),
    stop('TaskEditor, full', 'Edit task'),
    stop('Today + DateSheet', 'Back', 'Go to a date'),
    stop('Today, an earlier day', 'Close', 'Previous week'),
    stop('TaskList, full', 'All tasks'),
    stop('TaskEditor, assigned', /^Vitamin D3/),
  ],
  'six months of progress': [
    fullPatient,
    stop('Progress, full', tab('Progress'), 'Show as a list'),
    stop('Week', /^Week of Mar 8/),
    stop('WhatSlips', 'Back', /^What slips/),
    stop('TaskProgress', /^Vitamin D3/),
    stop('History, full', 'Back', 'Back', 'Whole history'),
    stop('History + DateSheet', 'Jump to a date'),
    stop('Day, full', 'Close', /^Wednesday, Mar 17/),
    stop('ExportTasks, full', 'Back', 'Export'),
    stop('VisitSummary', 'Back', 'Back', /^Visit summary/, choose('Choose dates')),
  ],
  'six months of readings': [
    fullPatient,
    stop('ReadingEntry, full', 'Ketone', 'Add glucose too', 'Change time'),
    stop('ReadingHistory, ketones', 'All readings'),
    stop('ReadingHistory + Filters', /^Filters and unit/),
    stop('ReadingHistory, glucose', 'Done', tab('Glucose')),
    stop('ReadingEditor', /\d mg\/dL/),
    stop('ReadingHistory, index', 'Back', tab('Index')),
    stop('ReadingHistory, by week', tab('By week')),
    stop('ReadingHistory + FilesMenu', 'Import, share'),
    stop('ExportReadings, full', /^Export readings/),
  ],
};
