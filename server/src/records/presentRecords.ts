import { dateOf, shiftDate } from '@protocol/core/calendar';
import { checkMeals, GUIDELINE_REASONS } from '@protocol/core/meals';
import { COLLECTIONS, type Collection, type Meal } from '@protocol/core/records';
import { z } from 'zod';
import type { RecordStore } from './recordStore';

const guidelineFields = { guidelineStatus: z.enum(['ok', 'warn']), guidelineReasons: z.array(z.string()) };

const withGuideline = async (records: RecordStore, meals: Meal[]): Promise<object[]> => {
  const dates = meals.map(({ eatenAt }) => dateOf(eatenAt)).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  const around = first && last ? await records.all('meals', { from: shiftDate(first, -1), to: last }) : [];
  const warningsById = new Map(checkMeals(around).map(({ id, warnings }) => [id, warnings]));
  return meals.map((meal) => {
    const guidelineReasons = (warningsById.get(meal.id) ?? []).map((warning) => GUIDELINE_REASONS[warning]);
    return { ...meal, guidelineStatus: guidelineReasons.length > 0 ? 'warn' : 'ok', guidelineReasons };
  });
};

/** Adds the fields that are worked out on reading and never stored. */
export const presentRecords = (records: RecordStore, collection: Collection, items: object[]): Promise<object[]> =>
  collection === 'meals' ? withGuideline(records, items as Meal[]) : Promise.resolve(items);

export const presentedSchema = (collection: Collection): z.ZodType =>
  z.object({ ...COLLECTIONS[collection].schema.shape, ...(collection === 'meals' && guidelineFields) });
