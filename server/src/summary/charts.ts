import { awayDaysIn } from '@protocol/core/adherence';
import {
  DAY_MS,
  daysBetween,
  fromDayNumber,
  mondayOf,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '@protocol/core/calendar';
import { sumOf } from '@protocol/core/progress';
import { shownUnit, targetRangeIn, thinPoints } from '@protocol/core/readings';
import type { ReadingType } from '@protocol/core/records';
import { pointOf } from './gatherReadings';
import type { Summary } from './gatherSummary';
import { INK, PAGE, type Sheet } from './pdf/sheet';
import { dateText, levelText, shortDateText } from './wording';

const PLOT_HEIGHT = 50;
const [ABOVE_PLOT, BELOW_PLOT, AXIS_WIDTH] = [12, 17, 30];
export const CHART_HEIGHT = ABOVE_PLOT + PLOT_HEIGHT + BELOW_PLOT;
const LEAST_TICK_GAP = 12;

// Thinning keeps only the extremes, which hides where most readings lie, so it is a last resort.
const MOST_POINTS = 5000;
const MOST_LARGE_DOTS = 200;
const MOST_ROUND_DOTS = 800;
const MOST_DAILY_BARS = 31;
const MOST_DATED_BARS = 14;
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];
const LABEL = { size: 7.5, color: INK.quiet };

interface Place {
  left: number;
  width: number;
  /** With its labels. */
  height: number;
}

const plotHeightOf = ({ height }: Place): number => height - ABOVE_PLOT - BELOW_PLOT;

interface Plot extends Omit<Place, 'height'> {
  y: (value: number) => number;
  bottom: number;
}

const drawGrid = (sheet: Sheet, place: Place, ticks: readonly number[], label: (tick: number) => string): Plot => {
  const [left, width, top] = [place.left + AXIS_WIDTH, place.width - AXIS_WIDTH, sheet.y + ABOVE_PLOT];
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  const y = (value: number): number =>
    top + plotHeightOf(place) * (1 - (Math.min(high, Math.max(low, value)) - low) / (high - low));
  for (const tick of ticks) {
    sheet.rule(y(tick), left, width);
    sheet.write(label(tick), { ...LABEL, x: place.left, y: y(tick) - 5, width: AXIS_WIDTH - 4, align: 'right' });
  }
  return { left, width, y, bottom: top + plotHeightOf(place) };
};

const labelEnds = (sheet: Sheet, { left, width, bottom }: Plot, { from, to }: DateRange): void => {
  const below = { ...LABEL, x: left, y: bottom + 6, width };
  sheet.write(dateText(from), below);
  sheet.write(dateText(to), { ...below, align: 'right' });
  if (daysBetween(from, to) > 1) {
    const middle = fromDayNumber(Math.floor((toDayNumber(from) + toDayNumber(to)) / 2));
    sheet.write(dateText(middle), { ...below, align: 'center' });
  }
};

/** The bars hold the days of the period and no others. One with nothing due is a gap, and one at 0 % a thin line. */
export const drawAdherence = (sheet: Sheet, { tasks: { days, absences, toDo, today }, range }: Summary): void => {
  const isDaily = days.length <= MOST_DAILY_BARS;
  const bars = new Map<LocalDate, typeof days>();
  for (const day of days) {
    const key = isDaily ? day.date : mondayOf(day.date);
    bars.set(key, [...(bars.get(key) ?? []), day]);
  }
  const plot = drawGrid(sheet, { ...PAGE, height: CHART_HEIGHT }, [0, 50, 100], (tick) => `${tick}\u00A0%`);
  const away = awayDaysIn(absences, range);
  const slot = plot.width / bars.size;
  const width = slot < 3 ? slot : Math.min(40, slot * 0.7);
  [...bars.values()].forEach((ofBar, index) => {
    // The morning's ticks alone would show as a perfect day.
    const percent = isDaily && toDo > 0 && ofBar[0]?.date === today ? null : sumOf(ofBar).percent;
    const [box, left] = [{ x: plot.left + index * slot, width: slot }, plot.left + index * slot + (slot - width) / 2];
    const daysAway = ofBar.filter(({ date }) => away.has(toDayNumber(date))).length;
    if (percent !== null) {
      const height = Math.max(1, plot.bottom - plot.y(percent));
      sheet.pdf.rect(left, plot.bottom - height, width, height).fill(daysAway > 0 ? INK.away : INK.data);
      if (bars.size <= MOST_DAILY_BARS) {
        sheet.write(String(percent), { ...box, y: plot.y(100) - 11, size: 7.5, align: 'center' });
      }
    }
    if (daysAway > 0) sheet.pdf.rect(left, plot.bottom + 2, width, 2).fill(INK.text);
    if (bars.size <= MOST_DATED_BARS && ofBar[0]) {
      sheet.write(shortDateText(ofBar[0].date), { ...LABEL, ...box, y: plot.bottom + 6, align: 'center' });
    }
  });
  if (bars.size > MOST_DATED_BARS) labelEnds(sheet, plot, { from: range.from, to: days.at(-1)?.date ?? range.to });
  sheet.y += CHART_HEIGHT;
  const unit = isDaily ? 'a day' : 'a week, Monday to Sunday, as far as it lies in the period';
  const running = isDaily && toDo > 0 ? ' Today is not over, and has none.' : '';
  sheet.remark(`Each bar is ${unit}.${running}${away.size > 0 ? ' Grey and underlined: with days away.' : ''}`);
};

const ticksCovering = (values: readonly number[], mostSteps: number): number[] => {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const step = TICK_STEPS.find((candidate) => (highest - lowest) / candidate <= mostSteps) ?? 200;
  const first = Math.floor(lowest / step);
  return Array.from(
    { length: Math.max(2, Math.ceil(highest / step) - first + 1) },
    (_, index) => (first + index) * step,
  );
};

/** Leaves the sheet where it is, so that two can stand side by side. Says whether the readings had to be thinned. */
export const drawReadings = (sheet: Sheet, summary: Summary, type: ReadingType, place: Place): boolean => {
  const { readings, range, targets, glucoseUnit } = summary;
  const { pdf } = sheet;
  const shown = thinPoints(readings.points[type], MOST_POINTS);
  const target = targetRangeIn(type, targets, glucoseUnit);
  const ticks = ticksCovering(
    [target.min, target.max, ...shown.map(({ value }) => value).filter(Number.isFinite)],
    Math.floor(plotHeightOf(place) / LEAST_TICK_GAP),
  );
  const plot = drawGrid(sheet, place, ticks, (tick) => levelText(tick, shownUnit(type, glucoseUnit)));
  const { y } = plot;
  labelEnds(sheet, plot, range);
  pdf
    .save()
    .fillOpacity(0.7)
    .rect(plot.left, y(target.max), plot.width, y(target.min) - y(target.max))
    .fill(INK.band)
    .restore();
  const [first, days] = [toDayNumber(range.from), daysBetween(range.from, range.to) + 1];
  const xOf = (time: number): number => plot.left + ((time / DAY_MS - first) / days) * plot.width;
  for (const { time, value } of shown) {
    const x = xOf(time);
    if (Number.isFinite(value)) {
      const isSparse = shown.length <= MOST_ROUND_DOTS;
      (isSparse
        ? pdf.circle(x, y(value), shown.length <= MOST_LARGE_DOTS ? 1.6 : 1)
        : pdf.rect(x - 0.5, y(value) - 0.5, 1, 1)
      ).fill(INK.data);
    } else {
      const box = { x: x - 10, y: y(value) - 9, width: 20, align: 'center' } as const;
      sheet.write(levelText(value, glucoseUnit), { ...box, size: 7, color: INK.alert, isBold: true });
    }
  }
  for (const { reading } of readings.flags.filter(
    (flag) => flag.reading.type === type && flag.reading.value !== null,
  )) {
    const { time, value } = pointOf(reading, glucoseUnit);
    pdf.circle(xOf(time), y(value), 3).lineWidth(0.8).stroke(INK.alert);
  }
  return shown.length < readings.points[type].length;
};
