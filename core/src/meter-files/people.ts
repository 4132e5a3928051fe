import { plainName, type TableRow } from '../csv';
import { READING_ROLES, type Column } from './columns';
import type { Entry } from './entries';
import { EVERYONE, type MeterFileAnswers, type Question } from './types';
import { contextIn, NO_VALUE, PERSON_HEADING, remembering, THING_HEADING, THING_VALUE } from './vocabulary';

/** More different words than this under an unknown heading are not a household. */
const MOST_IN_HOUSEHOLD = 5;
const MOST_OFFERED = 20;
const LONGEST_NAME = 40;
const NAME = /^[^\d\s+-]\S*( \S+){0,2}$/;

interface Candidate {
  column: Column;
  /** Its heading says that it holds names. Any other column must look as if it did. */
  isHeaded: boolean;
  above: string;
  /** As the file spells them, by `plainName`. */
  names: Map<string, string>;
  byLine: Map<number, string>;
  /** A word is capitalised or stands on several rows, or a day has several rows. Remarks do none of this. */
  isNameLike: boolean;
  /** Remarks and foods stand there too, so more is needed: no row is left blank, and the word changes within a day. */
  followsReadings: boolean;
  hasBlanks: boolean;
  changesInDay: boolean;
  byDate: Map<unknown, string>;
}

const couldBeName = (cell: string): boolean => NAME.test(cell) && !THING_VALUE.test(cell) && !contextIn(cell);

const isLikely = ({ names, isHeaded, isNameLike, followsReadings, hasBlanks, changesInDay }: Candidate): boolean =>
  names.size > 1 && (isHeaded || (followsReadings ? changesInDay && !hasBlanks : isNameLike));

/** Finds out whether a sheet may hold several people's readings, in any language. It must see every row in order. */
export class People {
  private candidates: Candidate[];
  private readonly plainName = remembering(plainName);
  private readonly couldBeName = remembering(couldBeName);

  constructor(columns: readonly Column[]) {
    const firstReading = columns.findIndex(({ role }) => READING_ROLES.includes(role));
    this.candidates = columns
      .map((column) => ({ column, isHeaded: PERSON_HEADING.test(column.words) }))
      .filter(({ column: { role, words }, isHeaded }) =>
        isHeaded ? role === 'ignored' || role === 'note' : role === 'ignored' && !THING_HEADING.test(words),
      )
      .map((each) => ({
        ...each,
        above: '',
        names: new Map(),
        byLine: new Map(),
        byDate: new Map(),
        isNameLike: false,
        followsReadings: each.column.place > firstReading,
        hasBlanks: false,
        changesInDay: false,
      }));
  }

  /** `entries` are the row's own. A row with no name has the one above it. */
  see({ line, cells }: TableRow<string>, [entry]: readonly Entry[]): void {
    this.candidates = this.candidates.filter((each) => {
      const cell = (cells[each.column.place] ?? '').slice(0, LONGEST_NAME);
      each.above = NO_VALUE.test(cell) ? each.above : cell;
      each.hasBlanks ||= Boolean(entry) && NO_VALUE.test(cell);
      if (entry && each.above) {
        const name = this.plainName(each.above);
        const earlier = each.byDate.get(entry.when.date);
        each.changesInDay ||= (earlier ?? name) !== name;
        each.isNameLike ||=
          earlier !== undefined || (each.above === cell && (each.names.has(name) || cell !== cell.toLowerCase()));
        each.names.set(name, each.names.get(name) ?? each.above);
        each.byLine.set(line, name);
        each.byDate.set(entry.when.date, name);
      }
      return each.isHeaded || !entry || (this.couldBeName(each.above) && each.names.size <= MOST_IN_HOUSEHOLD);
    });
  }

  /** After the last row: the question, or the answer that was needed and the other person's name for each of their lines. */
  settle(
    given: MeterFileAnswers,
    recalled: MeterFileAnswers,
  ): Question | { person?: string; otherOn: (line: number) => string | undefined } {
    const likely = this.candidates.filter(isLikely).sort((a, b) => Number(b.isHeaded) - Number(a.isHeaded));
    const [first] = likely;
    const person = first && (given.person ?? (first.isHeaded ? undefined : recalled.person));
    const name = plainName(person ?? '');
    const chosen = likely.find(({ names }) => names.has(name));
    if (!first || (name === EVERYONE && !chosen)) {
      return { person, otherOn: () => undefined };
    }
    if (!chosen) {
      const asked = first.isHeaded ? [first] : likely;
      const names = [...new Set(asked.flatMap((each) => [...each.names.values()]))].slice(0, MOST_OFFERED);
      return { about: 'person', column: asked.map(({ column }) => column.name).join(', '), names };
    }
    const otherOn = (line: number): string | undefined =>
      chosen.byLine.get(line) === name ? undefined : (chosen.names.get(chosen.byLine.get(line) ?? '') ?? '');
    return { person, otherOn };
  }
}
