import { counted, type Outcome } from '@protocol/core/office';
import { useState, type ReactElement, type ReactNode } from 'react';
import { call } from '../api';
import { Choice, textOf } from './fields';
import { FormDialog } from './FormDialog';
import Table from './Table';

export interface ReviewedProps<Request> {
  title: string;
  /** A route that takes `dryRun`, and `answers` if it asks questions. */
  path: string;
  requestOf: (form: FormData) => Request | Promise<Request>;
  children: ReactNode;
}

interface Review extends Outcome {
  request: { answers?: object[] };
}

const MOST_ROWS = 500;

const Changes = ({ changes, notes }: Outcome): ReactElement => (
  <>
    {notes.length > 0 && <p className="notice fair">{notes.join('\n')}</p>}
    <Table
      label="Changes"
      empty="Nothing would change."
      rows={changes.slice(0, MOST_ROWS)}
      columns={{
        What: ({ subject }) => subject,
        Before: ({ before }) => before ?? <small>None</small>,
        After: ({ after }) => <strong>{after ?? 'Removed'}</strong>,
      }}
    />
    {changes.length > MOST_ROWS && <p>And {counted(changes.length - MOST_ROWS, 'more change')}.</p>}
  </>
);

/** A form, then any questions, then old beside new. Only the last step saves, and it saves the request that was shown. */
export default function ReviewedDialog<Request extends object>(props: ReviewedProps<Request>): ReactElement {
  const { title, path, requestOf, children } = props;
  const [review, setReview] = useState<Review>();
  const questions = review?.questions ?? [];

  const submit = async (form: FormData): Promise<string | undefined> => {
    if (review && questions.length === 0) {
      const { changes, notes } = await call<Outcome>('POST', path, review.request).catch((error: Error) => {
        setReview(undefined);
        throw error;
      });
      const news = notes.filter((note) => !review.notes.includes(note));
      return [`Saved ${counted(changes.length, 'change')}`, ...news].join('\n');
    }
    const given = questions.map((question, index) => ({
      title: question.title,
      answer: textOf(form, `answer${index}`),
    }));
    const answers = [...(review?.request.answers ?? []), ...given];
    const request = { ...(await requestOf(form)), ...(answers.length > 0 && { answers }) };
    setReview({ request, ...(await call<Outcome>('POST', path, { ...request, dryRun: true })) });
    return undefined;
  };

  const toSave = review?.changes.length ? `Save ${counted(review.changes.length, 'change')}` : undefined;
  return (
    <FormDialog
      title={title}
      action={!review || questions.length > 0 ? 'Review' : toSave}
      step={review}
      onSubmit={submit}
      onBack={review && ((): void => setReview(undefined))}
    >
      <div className="stack" hidden={Boolean(review)}>
        {children}
      </div>
      {questions.map(({ text, choices }, index) => (
        <fieldset key={text}>
          <legend>{text}</legend>
          {choices.map(({ answer, label }) => (
            <Choice key={answer} type="radio" name={`answer${index}`} value={answer} label={label} required />
          ))}
        </fieldset>
      ))}
      {review && questions.length === 0 && <Changes {...review} />}
    </FormDialog>
  );
}
