// Like the rest of this folder it serves released migrations, so it never changes and imports nothing.

/** A wearable's glucose value, as 1.0.0 and 1.1.0 stored it among the readings. */
export interface OldSensorValue {
  measuredAt: string;
  value: number;
}

/** `{provider}:{date}` for the id of such a value, and undefined for a finger-stick's. */
export const sensorDayIdOf = (readingId: string): string | undefined =>
  /^((?:fitbit|oura):\d{4}-\d\d-\d\d):/.exec(readingId)?.[1];

export const oldestFirst = <Value extends OldSensorValue>(values: Value[]): Value[] =>
  values.sort((a, b) => Date.parse(a.measuredAt) - Date.parse(b.measuredAt));

/** A run for each stretch under one UTC offset, with the seconds between its values. */
export const asRuns = (values: readonly { measuredAt: string; value: unknown }[]): object[] => {
  const offsetOf = (time: string): string | undefined => /Z|[+-]\d\d:\d\d$/.exec(time)?.[0];
  const secondOf = (time: string): number => Math.floor(Date.parse(time) / 1000);
  const runs: { from: string; gaps: number[]; values: unknown[] }[] = [];
  values.forEach(({ measuredAt, value }, place) => {
    const [run, before] = [runs.at(-1), values[place - 1]?.measuredAt];
    if (run && before && offsetOf(before) === offsetOf(measuredAt)) {
      run.gaps.push(secondOf(measuredAt) - secondOf(before));
      run.values.push(value);
    } else {
      runs.push({ from: measuredAt, gaps: [], values: [value] });
    }
  });
  return runs;
};
