/** iOS shows a wheel for a sheet to hold, Android its own dialog, and a browser an input in the form itself. */
export type PickerPresentation = 'wheel' | 'dialog' | 'inline';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** "YYYY-MM-DD" or "HH:mm", by mode. */
  value: string;
  /** The first and last date on offer. */
  min?: string;
  max?: string;
  onChange: (value: string) => void;
  onDismiss?: () => void;
}
