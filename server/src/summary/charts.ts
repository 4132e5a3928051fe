import { wholeWeeksOf } from '@protocol/core/adherence';
import { DAY_MS, fromDayNumber, toDayNumber, type DateRange } from '@protocol/core/calendar';
import { levelIn, shownUnit, targetRangeIn, thinPoints } from '@protocol/core/readings';
import type { ReadingType } from '@protocol/core/records';
import type { Summary } from './gatherSummary';
import { INK, PAGE, type Sheet } from './sheet';
import { dateText, levelText } from './wording';

const PLOT = { left: PAGE.left + 32, width: PAGE.width - 32, height: 108 };
// Thinning keeps only the extremes, which hides where most readings lie, so it is a last resort.
const MOST_POINTS = 5000;
const MOST_ROUND_DOTS = 300;
const MOST_LABELLED_WEEKS = 27;
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];

interface Frame {
  x: (day: number) => number;
  y: (value: number) => number;
}

/** Draws the grid and both axes, and moves the sheet on to below them. */
const drawFrame = (
  sheet: Sheet,
  range: DateRange,
  ticks: readonly number[],
  label: (tick: number) => string,
): Frame => {
  const top = sheet.y + 12;
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  const first = toDayNumber(range.from);
  const days = toDayNumber(range.to) - first + 1;
  const frame: Frame = {
    x: (day) => PLOT.left + ((day - first) / days) * PLOT.width,
    y: (value) => top + PLOT.height * (1 - (Math.min(high, Math.max(low, value)) - low) / (high - low)),
  };
  for (const tick of ticks) {
    sheet.rule(frame.y(tick), PLOT.left, PLOT.width);
    sheet.write(label(tick), { y: frame.y(tick) - 5, width: 28, size: 8, color: INK.quiet, align: 'right' });
  }
  const below = { x: PLOT.left, y: top + PLOT.height + 4, width: PLOT.width, size: 8, color: INK.quiet };
  sheet.write(dateText(range.from), below);
  sheet.write(dateText(range.to), { ...below, align: 'right' });
  if (days > 2) {
    sheet.write(dateText(fromDayNumber(first + Math.floor(days / 2))), { ...below, align: 'center' });
  }
  sheet.y = below.y + 12;
  return frame;
};

/** A week with nothing due is a gap, and a week at 0 % a thin line. */
export const drawWeeks = (sheet: Sheet, { range, adherence: { weeks } }: Summary): void => {
  const { x, y } = drawFrame(sheet, wholeWeeksOf(range), [0, 20, 40, 60, 80, 100], (tick) => `${tick} %`);
  const slot = PLOT.width / weeks.length;
  const width = slot < 3 ? slot : Math.min(40, slot * 0.7);
  for (const { monday, percent } of weeks) {
    if (percent !== null) {
      const left = x(toDayNumber(monday));
      const height = Math.max(1, y(0) - y(percent));
      sheet.pdf.rect(left + (slot - width) / 2, y(0) - height, width, height).fill(INK.data);
      if (weeks.length <= MOST_LABELLED_WEEKS) {
        sheet.write(String(percent), { x: left, y: y(percent) - 11, width: slot, size: 8, align: 'center' });
      }
    }
  }
};

const ticksCovering = (values: readonly number[]): number[] => {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const step = TICK_STEPS.find((candidate) => (highest - lowest) / candidate <= 4) ?? 200;
  const first = Math.floor(lowest / step);
  return Array.from(
    { length: Math.max(2, Math.ceil(highest / step) - first + 1) },
    (_, index) => (first + index) * step,
  );
};

export const drawReadings = (sheet: Sheet, { readings, range, targets, profile }: Summary, type: ReadingType): void => {
  const { glucoseUnit } = profile;
  const points = readings
    .filter((reading) => reading.type === type)
    // Placed by the clock on the wall, as the range is.
    .map((reading) => ({
      time: Date.parse(`${reading.measuredAt.slice(0, 19)}Z`),
      value: levelIn(reading, glucoseUnit),
    }))
    .sort((a, b) => a.time - b.time);
  const shown = thinPoints(points, MOST_POINTS);
  const target = targetRangeIn(type, targets, glucoseUnit);
  const ticks = ticksCovering([target.min, target.max, ...shown.map(({ value }) => value).filter(Number.isFinite)]);
  const { x, y } = drawFrame(sheet, range, ticks, (tick) => levelText(tick, shownUnit(type, glucoseUnit)));
  const { pdf } = sheet;
  pdf
    .save()
    .fillOpacity(0.7)
    .rect(PLOT.left, y(target.max), PLOT.width, y(target.min) - y(target.max))
    .fill(INK.band)
    .restore();
  for (const { time, value } of shown) {
    const left = x(time / DAY_MS);
    if (Number.isFinite(value)) {
      const isSparse = shown.length <= MOST_ROUND_DOTS;
      (isSparse ? pdf.circle(left, y(value), 1.8) : pdf.rect(left - 0.5, y(value) - 0.5, 1, 1)).fill(INK.data);
    } else {
      sheet.write(levelText(value, glucoseUnit), {
        x: left - 10,
        y: y(value) - 9,
        width: 20,
        size: 7,
        color: INK.alert,
        isBold: true,
        align: 'center',
      });
    }
  }
  if (shown.length < points.length) {
    sheet.line('The dots are the lowest and highest of each stretch of time.', { size: 8, color: INK.quiet });
  }
};
