import type { ListPage, LogEntry } from '@protocol/core/office';
import { useState, type ReactElement } from 'react';
import { read } from './api';
import { formatMoment } from './dates';
import Loaded from './parts/Loaded';
import Table from './parts/Table';

const whose = ({ patientId, email, subject }: LogEntry): ReactElement | string =>
  patientId ? <a href={`#/patients/${patientId}`}>{email}</a> : subject === 'patient' ? 'Removed' : 'Library';

/** Every change, or one patient's. */
export default function Log({ patientId }: { patientId?: string }): ReactElement {
  const [cursors, setCursors] = useState<string[]>([]);
  const cursor = cursors.at(-1);
  const query = new URLSearchParams({ ...(patientId && { patientId }), ...(cursor && { cursor }) });
  return (
    <Loaded path={`/log?${query}`} load={read<ListPage<LogEntry>>}>
      {({ items, next }) => (
        <>
          <Table
            label="Log"
            empty="Nothing has been changed yet."
            rows={items}
            columns={{
              When: ({ at }) => <time>{formatMoment(at)}</time>,
              Key: ({ keyName }) => keyName,
              ...(!patientId && { For: whose }),
              Change: ({ summary, action, subject }) => summary || `${action} ${subject}`,
            }}
          />
          <div className="row">
            {cursor && <button onClick={() => setCursors(cursors.slice(0, -1))}>Newer</button>}
            {next && <button onClick={() => setCursors([...cursors, next])}>Older</button>}
          </div>
        </>
      )}
    </Loaded>
  );
}
