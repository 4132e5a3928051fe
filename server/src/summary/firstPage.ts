import { percentOf } from '@protocol/core/adherence';
import { daysBetween } from '@protocol/core/calendar';
import { findingsOf, sumOf } from '@protocol/core/progress';
import { convertGlucose, medianOf, shownUnit, targetRangeIn } from '@protocol/core/readings';
import { READING_TYPES, type ReadingType, type Unit } from '@protocol/core/records';
import { RELIABLE_COVERAGE } from '@protocol/core/sensor';
import { CHART_HEIGHT, drawAdherence, drawReadings } from './charts';
import type { Group } from './gatherReadings';
import type { Summary } from './gatherSummary';
import { absencesIn, firstFlags, FLAG_COLUMNS, flagRow } from './lists';
import { INK, PAGE, type Cell, type Sheet } from './pdf/sheet';
import {
  absenceDatesText,
  absenceText,
  countText,
  dateText,
  findingText,
  levelText,
  percentText,
  rangeText,
  shareText,
} from './wording';

const ABSENCES_ON_FIRST_PAGE = 3;
const CHART_GAP = 16;
const TALLEST_CHART = 170;
// What follows the readings' charts on page one.
const [ROOM_FOR_REMARKS, ROOM_FOR_SENSOR] = [52, 84];

const tile = (title: string, figure: string, ...details: string[]): Cell => [
  { text: title, isBold: true },
  { text: figure, size: 14, isBold: true, color: INK.text },
  ...details,
];

const adherenceTile = ({ tasks: { days } }: Summary): Cell => {
  const { done, due, percent } = sumOf(days);
  return tile(
    'Adherence',
    percentText(percent),
    due > 0 ? `${countText(done)} of ${countText(due)} done` : 'Nothing to count',
  );
};

const targetText = ({ targets, glucoseUnit }: Summary, type: ReadingType): string => {
  const { min, max } = targetRangeIn(type, targets, glucoseUnit);
  return [min, max].map((level) => levelText(level, shownUnit(type, glucoseUnit))).join('–');
};

const spreadText = (levels: readonly number[], unit: Unit): string =>
  [levels.reduce((a, b) => Math.min(a, b)), levels.reduce((a, b) => Math.max(a, b))]
    .map((level) => levelText(level, unit))
    .join(' to ');

const levelTile = (summary: Summary, title: string, type: ReadingType, group: Group): Cell => {
  const { levels, inTarget } = summary.readings.groups[group];
  if (levels.length === 0) return tile(title, '–', 'No readings');
  const unit = shownUnit(type, summary.glucoseUnit);
  return tile(
    title,
    `${levelText(medianOf(levels), unit)} ${unit}`,
    `Median of ${countText(levels.length)}`,
    `Range ${spreadText(levels, unit)}`,
    `${percentText(percentOf(inTarget, levels.length))} in target`,
  );
};

// An index has one decimal, as a level in mmol/L has.
const indexTile = ({ readings: { indexes } }: Summary): Cell =>
  indexes.length === 0
    ? tile('Index (GKI)', '–', 'No paired readings')
    : tile(
        'Index (GKI)',
        levelText(medianOf(indexes), 'mmol/L'),
        `Median of ${countText(indexes.length)}`,
        `Range ${spreadText(indexes, 'mmol/L')}`,
      );

const nightsTile = ({ nights: { kept, known } }: Summary): Cell =>
  known === 0
    ? tile('12/3 fasting', '–', 'No night is known')
    : tile(
        '12/3 fasting',
        percentText(percentOf(kept, known)),
        `Kept on ${countText(kept)} of ${countText(known, 'known night')}`,
      );

const addFlags = (sheet: Sheet, summary: Summary): void => {
  const { flagCounts, points } = summary.readings;
  const { urgent, retest } = flagCounts;
  const { flags } = firstFlags(summary);
  if (flags.length > 0) {
    const rest = urgent + retest > flags.length ? '. All are listed at the end' : '';
    sheet.heading(`Flagged readings: ${countText(urgent)} urgent, ${countText(retest)} to retest${rest}`);
    sheet.table(
      FLAG_COLUMNS,
      flags.map((flag) => flagRow(flag, summary.glucoseUnit)),
    );
  } else if (points.ketone.length + points.glucose.length > 0) {
    sheet.y += 4;
    sheet.paragraph('No finger-stick reading reached a level that calls for a retest or urgent help.');
  }
};

const addDaysAway = (sheet: Sheet, summary: Summary): void => {
  const { daysAway, total } = summary.tasks.slips;
  if (daysAway === 0) return;
  const absences = absencesIn(summary);
  const which =
    absences.length > ABSENCES_ON_FIRST_PAGE
      ? 'listed under “Days away”'
      : absences.map((absence) => `${absenceText(absence).toLowerCase()} ${absenceDatesText(absence)}`).join('; ');
  const without = total.due > 0 ? ` Without them: ${shareText(total)}.` : '';
  sheet.paragraph(`${countText(daysAway, 'day')} away: ${which}.${without}`);
};

const addAdherence = (sheet: Sheet, summary: Summary): void => {
  const { days, toDo, slips } = summary.tasks;
  const total = sumOf(days);
  sheet.heading('Adherence', CHART_HEIGHT + 80);
  const stillToDo = toDo > 0 ? ` ${countText(toDo)} still to do today, not counted.` : '';
  if (total.due === 0) {
    sheet.paragraph(stillToDo || 'No tasks were due in this period.');
    addDaysAway(sheet, summary);
    return;
  }
  const notRecorded = total.due - total.done - total.skipped;
  sheet.paragraph(
    `${shareText(total)} done, ${countText(total.skipped)} skipped, ${countText(notRecorded)} not recorded.${stillToDo}`,
  );
  addDaysAway(sheet, summary);
  for (const finding of findingsOf(slips)) sheet.paragraph(`• ${findingText(finding)}`);
  drawAdherence(sheet, summary);
};

const addReadings = (sheet: Sheet, summary: Summary): void => {
  const { readings, glucoseUnit } = summary;
  const types = READING_TYPES.filter((type) => readings.points[type].length > 0);
  if (types.length === 0) return;
  sheet.heading('Finger-stick readings', CHART_HEIGHT + 40);
  const width = (PAGE.width + CHART_GAP) / types.length - CHART_GAP;
  const room = PAGE.bottom - sheet.y - ROOM_FOR_REMARKS - (summary.sensor ? ROOM_FOR_SENSOR : 0);
  const height = Math.max(CHART_HEIGHT, Math.min(TALLEST_CHART, room));
  const areThinned = types.map((type, index) => {
    const left = PAGE.left + index * (width + CHART_GAP);
    const [name, band] = type === 'ketone' ? ['Ketones', 'target'] : ['Glucose', 'fasting target'];
    sheet.write(`${name}, ${shownUnit(type, glucoseUnit)}. Shaded: ${band}, ${targetText(summary, type)}`, {
      x: left,
      width,
      size: 8,
    });
    sheet.y += 8;
    const isThinned = drawReadings(sheet, summary, type, { left, width, height });
    sheet.y -= 8;
    return isThinned;
  });
  sheet.y += 8 + height;
  const key = [
    readings.flags.length > 0 && 'Ringed: flagged.',
    areThinned.includes(true) && 'The dots are the lowest and highest of each stretch of time.',
  ].filter(Boolean);
  if (key.length > 0) sheet.remark(key.join(' '));
  const { levels } = readings.groups.notFasting;
  if (levels.length > 0) {
    const median = levelText(medianOf(levels), glucoseUnit);
    sheet.paragraph(
      `Glucose when not fasting: ${countText(levels.length, 'reading')}, median ${median} ${glucoseUnit}, range ${spreadText(levels, glucoseUnit)}.`,
    );
  }
};

const addSensor = (sheet: Sheet, { sensor, glucoseUnit }: Summary): void => {
  if (!sensor) return;
  const { mean, nightMean, variation, coverage, shares } = sensor;
  const level = (mgPerDl: number): string => levelText(convertGlucose(mgPerDl, 'mg/dL', glucoseUnit), glucoseUnit);
  const share = (percent: number): string => percentText(percentOf(percent, 100));
  const isReliable = coverage >= RELIABLE_COVERAGE;
  sheet.heading(`Glucose sensor, ${glucoseUnit}`, 66);
  sheet.table(
    {
      Mean: 44,
      'Night mean': 60,
      Variation: 56,
      [`Under ${level(54)}`]: 56,
      [`Under ${level(70)}`]: 56,
      [`${level(70)}–${level(140)}`]: 56,
      [`${level(70)}–${level(180)}`]: 56,
      [`Over ${level(180)}`]: 56,
      Covered: 60,
    },
    [
      [
        level(mean),
        nightMean === null ? '–' : level(nightMean),
        percentText(Math.round(variation)),
        ...[shares.under54, shares.under70, shares.from70To140, shares.from70To180, shares.over180].map(share),
        percentText(Math.floor(coverage)),
      ],
    ],
  );
  if (!isReliable)
    sheet.remark(`The sensor covers under ${RELIABLE_COVERAGE} % of the period, which is too little to rely on.`);
};

/** What a practitioner reads in a minute. */
export const addFirstPage = (sheet: Sheet, summary: Summary): void => {
  const { name, email, range, tasks } = summary;
  sheet.paragraph(name || email, { size: 16, isBold: true });
  sheet.paragraph(`Visit summary, ${rangeText(range)} (${countText(daysBetween(range.from, range.to) + 1, 'day')})`, {
    size: 11,
  });
  sheet.remark(
    `${name ? `${email} · ` : ''}Made on ${dateText(tasks.today)} from what the patient recorded. This is not a diagnosis.`,
  );
  sheet.y += 4;
  sheet.tiles([
    adherenceTile(summary),
    levelTile(summary, 'Ketones', 'ketone', 'ketones'),
    levelTile(summary, 'Fasting glucose', 'glucose', 'fasting'),
    indexTile(summary),
    nightsTile(summary),
  ]);
  addFlags(sheet, summary);
  addAdherence(sheet, summary);
  addReadings(sheet, summary);
  addSensor(sheet, summary);
};
