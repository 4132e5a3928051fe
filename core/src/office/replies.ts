import type { LocalDate } from '../calendar';
import type { Task } from '../records';

/** One thing that the clinic changed, in words. Null stands for nothing. */
export interface Change {
  subject: string;
  before: string | null;
  after: string | null;
}

export const ANSWERS = ['move', 'replace', 'second-dose', 'restart', 'keep-stopped'] as const;
export type Answer = (typeof ANSWERS)[number];

/** Asked where either guess could harm. Nothing is saved until it is answered. */
export interface Question {
  title: string;
  text: string;
  choices: { answer: Answer; label: string }[];
}

/** What a change did, or in a dry run would do. */
export interface Outcome {
  changes: Change[];
  notes: string[];
  questions?: Question[];
}

export interface RosterEntry {
  id: string;
  email: string;
  displayName: string;
  hasSignedIn: boolean;
}

export interface PatientDetails extends RosterEntry {
  /** Null until the clinic or the first sign-in gives one. */
  timezone: string | null;
  /** The first day that a change to the plan may have. */
  today: LocalDate;
}

/** Every version of every assigned task. The revision changes whenever one of them does. */
export interface AssignedPlan {
  today: LocalDate;
  revision: string;
  tasks: Task[];
}

export interface LogEntry {
  at: string;
  keyName: string;
  patientId: string | null;
  email: string | null;
  action: string;
  subject: string;
  /** Old beside new. Null in the lines of earlier releases. */
  summary: string | null;
}

export interface ListPage<Item> {
  items: Item[];
  next: string | null;
}
