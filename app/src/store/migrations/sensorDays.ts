import { asRuns, nameValues, oldestFirst, sensorDayIdOf, type OldSensorValue } from '@protocol/core/format1';
import type { Migration } from './types';

type OldPage = [id: string, [stamp: number, values: unknown[] | null]][];

interface Day {
  id: string;
  stamp: number;
  date: string;
  runs: object[];
}

export const OLD_SENSOR_PAGES = 'records/sensor-readings/';

const mondayOf = (date: string): string => {
  const day = new Date(date);
  day.setUTCDate(day.getUTCDate() - ((day.getUTCDay() + 6) % 7));
  return day.toISOString().slice(0, 10);
};

const daysIn = (page: OldPage): Day[] =>
  [...new Set(page.map(([id]) => sensorDayIdOf(id) as string))].flatMap((id) => {
    const rows = page.filter(([rowId]) => sensorDayIdOf(rowId) === id).map(([, row]) => row);
    const values = rows.flatMap(([, old]) => (old ? (nameValues('readings', old) as unknown as OldSensorValue) : []));
    const stamp = Math.max(...rows.map(([rowStamp]) => rowStamp));
    return values.length > 0 ? { id, stamp, date: id.slice(-10), runs: asRuns(oldestFirst(values)) } : [];
  });

/** Part of the step to format 2. A wearable's glucose goes from a row for each value to a row for each day. */
export const packSensorDays: Migration = async ({ keys, read, write }) => {
  const weeks = new Map<string, Day[]>();
  const counts = new Map<string, number[]>();
  for (const key of keys.filter((each) => each.startsWith(OLD_SENSOR_PAGES))) {
    for (const day of daysIn(await read<OldPage>(key))) {
      weeks.set(mondayOf(day.date), [...(weeks.get(mondayOf(day.date)) ?? []), day]);
      const month = counts.get(day.date.slice(0, 7)) ?? Array<number>(31).fill(0);
      const place = Number(day.date.slice(8)) - 1;
      month[place] = (month[place] ?? 0) + 1;
      counts.set(day.date.slice(0, 7), month);
    }
    await write(key, null);
  }
  for (const [monday, days] of weeks) {
    await write(`records/sensor-days/${monday}`, {
      ids: days.map(({ id }) => id),
      stampSteps: days.map(({ stamp }, place) => stamp - (days[place - 1]?.stamp ?? 0)),
      deleted: [],
      columns: { date: days.map(({ date }) => date), runs: days.map(({ runs }) => runs) },
    });
  }
  await write('day-counts/sensor-readings', null);
  await write('day-counts/sensor-days', [...counts]);
};
