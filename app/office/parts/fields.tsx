import { createContext, use, useId, type InputHTMLAttributes, type ReactElement } from 'react';

/** The refusal of the form's last try, if it names one of its fields. */
export const FieldProblem = createContext<{ field?: string; text: string } | undefined>(undefined);

export const textOf = (form: FormData, name: string): string => String(form.get(name) ?? '').trim();

export const fileOf = (form: FormData, name: string): File | undefined => {
  const file = form.get(name);
  return file instanceof File && file.name ? file : undefined;
};

interface Props extends InputHTMLAttributes<HTMLElement> {
  name: string;
  label: string;
  hint?: string;
  /** Makes it a menu. The text of each value. */
  options?: Record<string, string>;
  /** Makes it a box of this many lines. */
  lines?: number;
  suggestions?: readonly string[];
  onText?: (text: string) => void;
}

export const Field = ({ label, hint, options, lines, suggestions, onText, ...given }: Props): ReactElement => {
  const id = useId();
  const problem = use(FieldProblem);
  const isRefused = problem?.field === given.name;
  const onChange = ({ target }: { target: { value: string } }): void => onText?.(target.value);
  const control = { ...given, id, onChange, 'aria-describedby': `${id}-notes`, 'aria-invalid': isRefused };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {options && (
        <select {...control}>
          {Object.entries(options).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      )}
      {lines && <textarea rows={lines} {...control} />}
      {!options && !lines && <input autoComplete="off" list={suggestions && `${id}-list`} {...control} />}
      {suggestions && (
        <datalist id={`${id}-list`}>
          {suggestions.map((value) => (
            <option key={value} value={value} />
          ))}
        </datalist>
      )}
      <div id={`${id}-notes`}>
        {isRefused && (
          <p role="alert" className="problem">
            {problem?.text}
          </p>
        )}
        {hint && <small>{hint}</small>}
      </div>
    </div>
  );
};

export const Choice = ({
  label,
  ...given
}: InputHTMLAttributes<HTMLInputElement> & { label: string }): ReactElement => (
  <label className="choice">
    <input type="checkbox" {...given} />
    {label}
  </label>
);
