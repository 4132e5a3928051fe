import {
  createContext,
  use,
  useEffect,
  useId,
  useRef,
  useState,
  type FormEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { reload, type Transfer } from '../api';
import { FieldProblem } from './fields';

const Close = createContext((): void => undefined);

interface OpenerProps {
  label: string;
  /** What it acts on, where several buttons have one label. */
  of?: string;
  look?: 'main' | 'quiet';
  children: ReactNode;
}

/** A button, and the `FormDialog` that it opens. */
export const Opener = ({ label, of, look, children }: OpenerProps): ReactElement => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button className={look} aria-label={of && `${label}: ${of}`} onClick={() => setOpen(true)}>
        {label}
      </button>
      {isOpen && <Close value={() => setOpen(false)}>{children}</Close>}
    </>
  );
};

export interface FormDialogProps {
  title: string;
  /** The main button's label. Without one there is nothing to submit. */
  action?: string;
  isDanger?: boolean;
  /** Gives what to report when it is done, or nothing if the dialog has a further step. */
  onSubmit: (form: FormData, transfer: Transfer) => Promise<string | undefined>;
  onBack?: () => void;
  /** Changes with each step of a dialog that has several. */
  step?: unknown;
  children?: ReactNode;
}

/** A refusal begins with its field's name. One that names no single field in view is shown at the foot. */
const problemIn = (form: HTMLFormElement, message: string): { field?: string; text: string } => {
  const [, field = '', text = message] = /^([a-z][\w.]*): (.*)$/s.exec(message) ?? [];
  const control = form.elements.namedItem(field.split('.')[0] ?? '');
  if (!(control instanceof HTMLElement) || control.closest('[hidden]')) {
    return { text };
  }
  control.focus();
  return { field: control.getAttribute('name') ?? field, text };
};

export const FormDialog = ({
  title,
  action,
  isDanger,
  onSubmit,
  onBack,
  step,
  children,
}: FormDialogProps): ReactElement => {
  const [dialog, heading] = [useRef<HTMLDialogElement>(null), useRef<HTMLHeadingElement>(null)];
  const [titleId, onClosed] = [useId(), use(Close)];
  const [leaving] = useState(() => new AbortController());
  const [isEdited, setEdited] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<{ field?: string; text: string }>();
  const [progress, setProgress] = useState<{ name: string; share: number }>();

  useEffect(() => {
    dialog.current?.showModal();
    dialog.current?.querySelector<HTMLElement>('input, select, textarea')?.focus();
    return () => leaving.abort();
  }, [dialog, leaving]);
  // The focus leaves the button, so that a second Enter cannot save what has not been read.
  useEffect(() => void (step && heading.current?.focus()), [step, heading]);
  useEffect(() => {
    const warn = (event: Event): void => void (isEdited && event.preventDefault());
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isEdited]);

  const cancel = (event: { preventDefault: () => void }): void => {
    event.preventDefault();
    // eslint-disable-next-line no-alert -- The browser's own question is the right one on a desktop page.
    if (!isEdited || window.confirm('Close without saving?')) {
      dialog.current?.close();
    }
  };

  const submit = async (event: FormEvent<HTMLFormElement>): Promise<void> => {
    event.preventDefault();
    const form = event.currentTarget;
    setBusy(true);
    setProblem(undefined);
    try {
      const onProgress = (name: string, share: number): void => setProgress({ name, share });
      const report = await onSubmit(new FormData(form), { signal: leaving.signal, onProgress });
      if (report) {
        dialog.current?.close();
        reload(report);
      }
    } catch (error) {
      setProblem(problemIn(form, (error as Error).message));
    }
    setBusy(false);
    setProgress(undefined);
  };

  // An upload can be cancelled. A save that is on its way goes through whatever is pressed.
  const isSent = isBusy && (progress?.share ?? 1) === 1;

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onClose={onClosed}
      onCancel={(event) => event.target === event.currentTarget && cancel(event)}
    >
      <form onSubmit={submit} onInput={() => setEdited(true)}>
        <div className="stack">
          <h2 id={titleId} ref={heading} tabIndex={-1}>
            {title}
          </h2>
          <FieldProblem value={problem}>{children}</FieldProblem>
        </div>
        <div className="stack foot">
          {problem && !problem.field && (
            <p role="alert" className="problem">
              {problem.text}
            </p>
          )}
          {progress && (
            <label>
              Uploading {progress.name}: {Math.floor(progress.share * 100)} %
              <progress value={progress.share} />
            </label>
          )}
          {/* The second click of a double click must not press the next step's button. */}
          <div className="row end" onClickCapture={(event) => event.detail > 1 && event.preventDefault()}>
            {isSent && <small>Working…</small>}
            {onBack && (
              <button type="button" disabled={isSent} onClick={onBack}>
                Back
              </button>
            )}
            <button type="button" disabled={isSent} onClick={cancel}>
              Cancel
            </button>
            {action && (
              <button className={isDanger ? 'danger' : 'main'} disabled={isBusy}>
                {action}
              </button>
            )}
          </div>
        </div>
      </form>
    </dialog>
  );
};
