import { z } from 'zod';
import { wallInstantOf } from '../calendar';
import { commonFields, dateField, livedTimeField } from './fields';
import { allowedRange, READING_CONTEXTS } from './readings';
import { PROVIDERS, type Provider } from './wearables';

export const SHORTEST_SENSOR_GAP_MS = 5000;

/** More than a day of 25 hours holds, with the shortest gaps. */
const MOST_SENSOR_VALUES_A_DAY = 20_000;

/** Values under one UTC offset. A time is kept as its distance from the one before, which takes a few characters. */
export interface Run<Value> {
  from: string;
  /** In seconds. One fewer than the values. */
  gaps: number[];
  values: Value[];
}

export const runsField = <Value>(value: z.ZodType<Value, Value>, most: number): z.ZodType<Run<Value>[], Run<Value>[]> =>
  z
    .array(
      z
        .object({ from: livedTimeField, gaps: z.array(z.int32()), values: z.array(value) })
        .refine(({ gaps, values }) => gaps.length === values.length - 1, 'Give one gap fewer than values'),
    )
    .refine((runs) => runs.reduce((sum, run) => sum + run.values.length, 0) <= most, `Give at most ${most} values`);

const staysOnItsDay = ({ from, gaps }: Run<unknown>, date: string): boolean => {
  const last = wallInstantOf(from) + gaps.reduce((sum, gap) => sum + gap, 0) * 1000;
  return from.startsWith(date) && gaps.every((gap) => gap >= 0) && last <= Date.parse(`${date}T23:59:59.999Z`);
};

const { min, max } = allowedRange('glucose', 'mg/dL');

/** One day of glucose from one origin, a wearable's provider or an import. Its id is `{origin}:{date}`. */
export const sensorDaySchema = z
  .object({
    ...commonFields,
    date: dateField,
    /** In mg/dL. */
    runs: runsField(z.union([z.number().min(min).max(max), z.enum(['low', 'high'])]), MOST_SENSOR_VALUES_A_DAY),
    /** A provider's id and context for each value, which `/readings` gives and phones are not sent. */
    labels: z
      .array(z.tuple([z.string().max(200), z.enum(READING_CONTEXTS)]))
      .max(MOST_SENSOR_VALUES_A_DAY)
      .optional(),
  })
  .refine(({ id, date }) => id.endsWith(`:${date}`), { path: ['id'], error: 'End the id with a colon and the date' })
  .refine(({ runs, date }) => runs.every((run) => staysOnItsDay(run, date)), {
    path: ['runs'],
    error: 'Give the values in order, all on this date',
  });

export type SensorDay = z.output<typeof sensorDaySchema>;
export type SensorLevel = SensorDay['runs'][number]['values'][number];

const WEARABLE_ID = new RegExp(`^(${PROVIDERS.join('|')}):\\d{4}-\\d\\d-\\d\\d(:|$)`);

/** For the id of a sensor day, or of one of its values under `/readings`. Undefined if the patient wrote it. */
export const providerOfId = (id: string): Provider | undefined => WEARABLE_ID.exec(id)?.[1] as Provider | undefined;
