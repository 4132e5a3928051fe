import type { ReactElement } from 'react';
import { call } from '../api';
import { FormDialog, Opener } from './FormDialog';

interface Props {
  path: string;
  name: string;
  /** What follows from it. */
  children: string;
  onRemoved?: () => void;
}

export default function Remove({ path, name, children, onRemoved }: Props): ReactElement {
  const remove = async (): Promise<string> => {
    await call('DELETE', path);
    onRemoved?.();
    return `Removed ${name}`;
  };
  return (
    <Opener label="Remove" of={name} look={onRemoved ? undefined : 'quiet'}>
      <FormDialog title={`Remove ${name}?`} action="Remove" isDanger onSubmit={remove}>
        <p>{children}</p>
      </FormDialog>
    </Opener>
  );
}
