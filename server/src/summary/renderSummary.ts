import { percentOf } from '@protocol/core/adherence';
import { isFastingGlucose, isKetone, shownUnit, statisticsOf, targetRangeIn } from '@protocol/core/readings';
import type { Reading, ReadingType } from '@protocol/core/records';
import { drawReadings, drawWeeks } from './charts';
import type { Summary } from './gatherSummary';
import { INK, PAGE, Sheet, type TableColumn } from './sheet';
import { changeRow, countText, dateText, flagRow, levelText, shareText, taskText } from './wording';

// Together these fill the second page and no more.
const MOST_ROWS = { flags: 14, slips: 8, planChanges: 13 };

const columnsOf = (widths: Record<string, number>): TableColumn[] =>
  Object.entries(widths).map(([title, width]) => ({ title, width }));

const addAdherence = (sheet: Sheet, summary: Summary): void => {
  const total = (figure: 'due' | 'done' | 'skipped'): number =>
    summary.adherence.days.reduce((sum, day) => sum + day[figure], 0);
  const [due, done, skipped] = [total('due'), total('done'), total('skipped')];
  sheet.heading('Weekly adherence');
  if (due === 0) {
    sheet.line('No tasks were due in this period.', { color: INK.quiet });
    return;
  }
  sheet.line(
    `${shareText(percentOf(done, due), done, due)} of the tasks due were done, and ${countText(skipped)} skipped. Each bar is a week, Monday to Sunday.`,
  );
  drawWeeks(sheet, summary);
};

const addReadings = (
  sheet: Sheet,
  summary: Summary,
  type: ReadingType,
  groups: Record<string, (reading: Reading) => boolean>,
): void => {
  const { readings, targets, profile } = summary;
  const unit = shownUnit(type, profile.glucoseUnit);
  const { min, max } = targetRangeIn(type, targets, profile.glucoseUnit);
  const target = `${levelText(min, unit)}–${levelText(max, unit)}`;
  const rows = Object.entries(groups).flatMap(([name, isInGroup]) => {
    const found = statisticsOf(readings.filter(isInGroup), targets, profile.glucoseUnit);
    if (!found) {
      return [];
    }
    const levels = [found.median, found.lowest, found.highest].map((level) => levelText(level, unit));
    const inTarget =
      name === 'Not fasting' ? 'No target' : shareText(found.percentInTarget, found.inTarget, found.withTarget);
    return [[name, countText(found.count), ...levels, inTarget]];
  });
  sheet.heading(`${type === 'ketone' ? 'Ketones' : 'Glucose'}, ${unit}`);
  if (rows.length === 0) {
    sheet.line('No readings in this period.', { color: INK.quiet });
    return;
  }
  const targetTitle = `In target, ${target} (shaded)`;
  sheet.table(columnsOf({ Readings: 100, Count: 60, Median: 60, Lowest: 60, Highest: 60, [targetTitle]: 160 }), rows);
  drawReadings(sheet, summary, type);
};

interface List {
  title: string;
  columns: TableColumn[];
  rows: string[][];
  total: number;
  none: string;
  /** Says which rows are shown, when not all are. */
  order: string;
}

const listsOf = ({ flags, slips, planChanges, profile }: Summary): List[] => [
  {
    title: 'Flagged readings',
    columns: columnsOf({ When: 104, Reading: 110, Level: 160, Note: 126 }),
    rows: flags.slice(0, MOST_ROWS.flags).map((flag) => flagRow(flag, profile.glucoseUnit)),
    total: flags.length,
    none: 'No reading reached a level that calls for a retest or urgent help.',
    order: `urgent first (${countText(flags.filter(({ level }) => level === 'urgent').length)} in all), then the latest`,
  },
  {
    title: 'Tasks that slip',
    columns: columnsOf({ Task: 250, Done: 125, Skipped: 55, 'Not recorded': 70 }),
    rows: slips
      .slice(0, MOST_ROWS.slips)
      .map(({ subject, percent, done, due, skipped }) => [
        taskText(subject),
        shareText(percent, done, due),
        countText(skipped),
        countText(due - done - skipped),
      ]),
    total: slips.length,
    none: 'No task was missed.',
    order: 'the least often done first',
  },
  {
    title: 'Plan changes',
    columns: columnsOf({ From: 72, Task: 200, Change: 184, By: 44 }),
    rows: planChanges.slice(0, MOST_ROWS.planChanges).map(changeRow),
    total: planChanges.length,
    none: 'The plan did not change.',
    order: 'the latest first',
  },
];

const addList = (sheet: Sheet, { title, columns, rows, total, none, order }: List): void => {
  sheet.heading(title);
  if (total === 0) {
    sheet.line(none, { color: INK.quiet });
    return;
  }
  sheet.table(columns, rows);
  if (rows.length < total) {
    sheet.line(`${rows.length} of ${countText(total)} shown: ${order}.`, { size: 8, color: INK.quiet });
  }
};

export const renderSummary = (summary: Summary): Promise<Buffer> => {
  const { profile, range, today } = summary;
  const period = `${dateText(range.from)} to ${dateText(range.to)}`;
  const subtitle = [period, profile.displayName].filter(Boolean).join(' · ');
  const sheet = new Sheet(`Visit summary, ${period}`);
  const addFooter = (text: string): void => sheet.write(text, { y: PAGE.footer, size: 8, color: INK.quiet });

  sheet.line('Visit summary', { size: 20, isBold: true });
  sheet.line(subtitle, { size: 11 });
  addFooter(
    `Made on ${dateText(today)} from what the patient recorded. Finger-stick readings only. This is not a diagnosis.`,
  );
  addAdherence(sheet, summary);
  addReadings(sheet, summary, 'ketone', { All: isKetone });
  addReadings(sheet, summary, 'glucose', {
    Fasting: isFastingGlucose,
    'Not fasting': (reading) => !isKetone(reading) && !isFastingGlucose(reading),
  });

  const lists = listsOf(summary);
  if (lists.reduce((y, { rows }) => y + Sheet.sectionHeight(rows.length), sheet.y) > PAGE.bottom) {
    sheet.turnPage();
    addFooter(`Page 2 · ${subtitle}`);
  }
  lists.forEach((list) => addList(sheet, list));
  return sheet.finish();
};
