import type { ReactElement, ReactNode } from 'react';

interface Props<Row> {
  label: string;
  /** Says what to do when there are no rows. */
  empty: string;
  rows: readonly Row[];
  /** By heading. */
  columns: Record<string, (row: Row) => ReactNode>;
  /** Needed with `actions`, so that an open form stays with its row when the rows change. */
  keyOf?: (row: Row) => string;
  actions?: (row: Row) => ReactNode;
}

export default function Table<Row>({ label, empty, rows, columns, keyOf, actions }: Props<Row>): ReactElement {
  if (rows.length === 0) {
    return <p className="card">{empty}</p>;
  }
  return (
    <div className="card" role="group" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
            {actions && (
              <th scope="col">
                <span className="unseen">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={keyOf?.(row) ?? index}>
              {Object.entries(columns).map(([heading, cell]) => (
                <td key={heading}>{cell(row)}</td>
              ))}
              {actions && <td className="actions">{actions(row)}</td>}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
