import { asNeededOn, dayTasksOn, type Plan } from '@protocol/core/adherence';
import { instantAt, livedTimeAt, MINUTE_MS, weekdayOf, type LocalDate } from '@protocol/core/calendar';
import { datedId, type Collection, type DraftOf, type Slot } from '@protocol/core/records';
import type { Write } from '../records/checkWrite';
import { Random } from './random';

export interface SampleLife {
  seed: string;
  zone: string;
  plan: Plan;
  /** The chance that a task is done, on a day this far (0 to 1) into the protocol. */
  habitOf: (taskId: string, progress: number, weekday: number) => number;
}

const SLOT_MINUTES: Record<Slot, number> = { morning: 7 * 60 + 30, midday: 13 * 60, evening: 20 * 60 + 15 };

const MENU = {
  breakfast: ['Eggs with spinach and avocado', 'Smoked salmon and cucumber', 'Chia pudding with walnuts'],
  lunch: ['Sardine salad with olive oil', 'Broccoli soup with seeds', 'Chicken and rocket salad'],
  dinner: ['Salmon with asparagus', 'Lamb with roast cauliflower', 'Tofu and greens stir-fry'],
};
const MEAL_MINUTES = { breakfast: 8 * 60 + 15, lunch: 12 * 60 + 30, dinner: 17 * 60 + 45 };

const JOURNAL = [
  {
    title: 'A clear morning',
    body: 'Finished the crossword before lunch and remembered the whole shopping list.',
    mood: 5,
  },
  { title: 'Short night', body: 'Woke at four and felt foggy. The walk helped more than I expected.', mood: 2 },
  { title: 'Cooked for the family', body: 'Tried the salmon recipe. Nobody missed the potatoes.', mood: 4 },
  { title: 'An ordinary day', body: 'Kept to the plan. Lost my glasses twice, found them both times.', mood: 3 },
];

/** One day of made-up ticks, readings and meals, each stamped with the moment that it happened. */
export class SampleDay {
  readonly writes: Write[] = [];
  private readonly random: Random;
  private readonly midnight: number;

  constructor(
    private readonly life: SampleLife,
    private readonly date: LocalDate,
    private readonly progress: number,
  ) {
    this.random = new Random(`${life.seed} ${date}`);
    this.midnight = instantAt(date, '00:00', life.zone);
  }

  addTicks(): this {
    const { random, date } = this;
    for (const { task, week } of dayTasksOn(this.life.plan, [], date)) {
      const { taskId, slot, title, dose } = task;
      const isDone = random.chance(
        this.life.habitOf(taskId, this.progress, weekdayOf(date)) * (week ? (week.times + 1) / 7 : 1),
      );
      if (isDone || (!week && random.chance(0.15))) {
        const outcome = isDone
          ? {}
          : { status: 'skipped' as const, reason: random.pick(['Felt unwell', 'Away from home']) };
        this.add('completions', SLOT_MINUTES[slot] + random.between(0, 50), (completedAt) => ({
          id: datedId(taskId, date),
          taskId,
          date,
          completedAt,
          title,
          dose,
          ...outcome,
        }));
      }
    }
    return this;
  }

  addTakings(): this {
    const { random } = this;
    for (const { task } of asNeededOn(this.life.plan, [], this.date).filter(() => random.chance(0.12))) {
      const { taskId, title, dose } = task;
      this.add('takings', random.between(9 * 60, 21 * 60), (takenAt) => ({
        id: random.uuid(),
        taskId,
        title,
        dose,
        takenAt,
      }));
    }
    return this;
  }

  addReadings(): this {
    const { random, progress } = this;
    const minute = 7 * 60 + random.between(0, 20);
    const glucose = Math.round(101 - 12 * progress + random.between(-8, 8));
    const ketone = Math.round(10 * Math.max(0.1, 0.4 + 0.9 * progress + random.between(-0.4, 0.5))) / 10;
    for (const [later, values] of [
      [0, { type: 'glucose', value: glucose, unit: 'mg/dL' }],
      [2, { type: 'ketone', value: ketone, unit: 'mmol/L' }],
    ] as const) {
      this.add('readings', minute + later, (measuredAt) => ({
        id: random.uuid(),
        measuredAt,
        context: 'fasting' as const,
        ...values,
      }));
    }
    return this;
  }

  addMeals(): this {
    const { random } = this;
    for (const type of ['breakfast', 'lunch', 'dinner'] as const) {
      const isEatingOut = type === 'dinner' && random.chance(0.08);
      this.add('meals', MEAL_MINUTES[type] + random.between(0, 45) + (isEatingOut ? 165 : 0), (eatenAt) => ({
        id: random.uuid(),
        eatenAt,
        type,
        description: isEatingOut ? 'Dinner out, with bread' : random.pick(MENU[type]),
        tags: [isEatingOut ? ('grains' as const) : ('keto-friendly' as const)],
      }));
    }
    return this;
  }

  addJournal(): this {
    const { random } = this;
    if (random.chance(0.2)) {
      this.add('journal-entries', 19 * 60 + 30, (createdAt) => ({
        id: random.uuid(),
        createdAt,
        kind: 'text' as const,
        ...random.pick(JOURNAL),
      }));
    }
    return this;
  }

  addWearableDay(): this {
    const { random, date } = this;
    this.add('wearable-days', 22 * 60, () => ({
      id: `oura:${date}`,
      provider: 'oura' as const,
      date,
      externalId: date,
      steps: random.whole(3500, 9500),
      sleepMinutes: random.whole(370, 490),
      restingHr: random.whole(55, 64),
      readinessScore: random.whole(66, 91),
    }));
    return this;
  }

  private add<C extends Collection>(collection: C, minuteOfDay: number, build: (time: string) => DraftOf<C>): void {
    const stamp = Math.round(this.midnight + minuteOfDay * MINUTE_MS);
    const record = build(livedTimeAt(stamp, this.life.zone));
    this.writes.push({ collection, id: (record as { id: string }).id, stamp, record });
  }
}
