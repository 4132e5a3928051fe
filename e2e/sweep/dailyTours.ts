import { fullPatient, newPatient } from './patients';
import { choose, fill, offline, see, stop, tab, upload } from './steps';

const meterFile = (rows) => ({
  name: 'readings-from-my-meter-march.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(`Date;Time;Glucose\n${rows}`),
});

const foreignFile = { ...meterFile(''), buffer: Buffer.from('Dato;Blodsukker om morgenen;Skridt\n23.11.;5,1;4200') };

const sensorRow = (_, place) => `${new Date(Date.UTC(2026, 2, 2, 5, place * 5)).toISOString()};${80 + (place % 70)}`;
const sensorFile = {
  ...meterFile(''),
  buffer: Buffer.from(['Timestamp;Sensor glucose', ...Array.from({ length: 600 }, sensorRow)].join('\n')),
};

export const dailyTours = {
  'a first day': [
    newPatient,
    stop('Today, empty', see('No tasks yet')),
    stop('TaskList, empty', 'All tasks'),
    stop('TaskEditor, new', 'Add task'),
    stop('TaskEditor, with errors', choose('Supplement'), choose('Chosen days'), 'Add reminder', 'Save'),
    stop(
      'TaskEditor, two doses in a cycle',
      'Add another dose',
      choose('Days on and off'),
      'Add a last day',
      'Add instructions',
    ),
    stop('TaskEditor + ConfirmHost', 'Back'),
    stop('ReadingEntry, empty', 'Leave', 'Back', 'Glucose'),
    stop('ReadingEntry, out of range', fill('Blood glucose', '700'), 'Save', see('Value out of range')),
    stop('ReadingEntry + AdviceSheet', fill('Blood glucose', '45'), 'Save'),
    stop('ReadingEntry, saved', 'I understand'),
  ],
  'days away': [
    newPatient,
    stop('DaysAway, empty', tab('More'), /^Days away/),
    stop('DaysAwayEditor, with an error', 'Add days away', 'Save', see('Choose a reason')),
    stop('DaysAway, full', choose('Hospital'), 'Save'),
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
    stop('ImportReadings, done', 'Add 1 reading', see('Your imports')),
    stop('ImportReadings, columns', 'Done', 'Import, share', /^Import readings/, upload('Choose a file', foreignFile)),
    stop('ImportReadings + ColumnsQuestion', /^Blodsukker/),
    stop('ImportReadings, year', choose('Blood glucose'), 'Continue'),
    stop('ImportReadings, time of day', '2026'),
    stop(
      'ImportReadings, a sensor',
      'Continue',
      'Add 1 reading',
      'Done',
      'Import, share',
      /^Import readings/,
      upload('Choose a file', sensorFile),
    ),
    stop('Sensor, overview', /^Add 600 sensor values/, 'See the sensor’s figures', see('A typical day')),
    stop('Sensor, one day', choose('One day', 'tab'), see('Through the day')),
  ],
  'an ordinary day': [
    fullPatient,
    stop('Today, full and offline', see('Fasting window'), offline, see('Offline — will sync')),
    stop('Today, unfolded', /^Morning: /),
    stop('Today + TaskOptions, ticked', 'Options for Vitamin D3'),
    stop('Today + TakingOptions', 'Close', 'Options for Acetaminophen'),
    stop('Today + TaskOptions', 'Close', /^Options for Phosphatidylcholine/),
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
    stop('TaskProgress', /^Show all/, /^Vitamin D3/),
    stop('Calendar', 'Back', 'Back', 'See every month'),
    stop('History, full', 'Back', 'Whole history'),
    stop('History + DateSheet', 'Jump to a date'),
    stop('Day, full', 'Close', /^Wednesday, Mar 17/),
    stop('ExportTasks, full', 'Back', 'Export'),
    stop('VisitSummary', 'Back', 'Back', /^Visit summary/, choose('Choose dates')),
    stop('CurrentPlan', /^Only the current plan/),
  ],
  'six months of readings': [
    fullPatient,
    stop('ReadingEntry, full', 'Ketone', 'Add glucose too', 'Change time'),
    stop('ReadingHistory, ketones', 'All readings'),
    stop('ReadingHistory + Filters', /^Period and filters/),
    stop('ReadingHistory, glucose', 'Done', tab('Glucose')),
    stop('ReadingEditor', /\d mg\/dL/),
    stop('ReadingHabits', 'Back', /^What goes with/),
    stop('ReadingHistory, index', 'Back', tab('Index')),
    stop('ReadingHistory, by week', tab('By week')),
    stop('ReadingHistory + FilesMenu', 'Import, share'),
    stop('ExportReadings, full', /^Export readings/),
  ],
};
