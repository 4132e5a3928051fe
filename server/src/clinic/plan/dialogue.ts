import type { Answer, PlanRequest, Question } from '@protocol/core/office';
import { titleKey } from './typedTask';

/** What a change has to tell or ask the person who makes it. */
export class Dialogue {
  readonly notes = new Set<string>();
  readonly questions: Question[] = [];

  constructor(private readonly answers: NonNullable<PlanRequest['answers']> = []) {}

  /** The answer that came with the request. If none did, or two that disagree, the question is put. */
  ask(title: string, text: string, labels: Partial<Record<Answer, string>>): Answer | undefined {
    const fitting = this.answers.filter(({ answer }) => answer in labels);
    const own = fitting.filter((each) => each.title && titleKey(each.title) === titleKey(title));
    const [given, other] = new Set(
      (own.length > 0 ? own : fitting.filter((each) => !each.title)).map(({ answer }) => answer),
    );
    if (given && !other) {
      return given;
    }
    if (!this.questions.some((question) => question.text === text)) {
      const choices = Object.entries(labels).map(([answer, label]) => ({ answer: answer as Answer, label }));
      this.questions.push({ title, text, choices });
    }
    return undefined;
  }
}
