import type { ReactElement, ReactNode } from 'react';
import { readAll } from '../api';
import { Opener } from '../parts/FormDialog';
import Loaded from '../parts/Loaded';
import Remove from '../parts/Remove';
import Table from '../parts/Table';

interface Props<Item> {
  path: string;
  title: string;
  /** The title is the page's own. */
  isPage?: boolean;
  addLabel: string;
  empty: string;
  /** What follows from removing one. */
  removal: string;
  nameOf: (item: Item) => string;
  compare: (a: Item, b: Item) => number;
  columns: Record<string, (item: Item) => ReactNode>;
  /** The dialog that edits an item, or adds one. */
  formOf: (item: Item | undefined, all: Item[]) => ReactNode;
}

/** A published collection, with Add, Edit and Remove. */
export default function RecordList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { path, title, nameOf, formOf } = props;
  const Heading = props.isPage ? 'h1' : 'h2';
  return (
    <Loaded path={path} load={readAll<Item>}>
      {(items) => (
        <>
          <div className="row">
            <Heading className="grow">{title}</Heading>
            <Opener label={props.addLabel} look="main">
              {formOf(undefined, items)}
            </Opener>
          </div>
          <Table
            label={title}
            empty={props.empty}
            rows={[...items].sort(props.compare)}
            keyOf={({ id }) => id}
            columns={props.columns}
            actions={(item) => (
              <>
                <Opener label="Edit" of={nameOf(item)} look="quiet">
                  {formOf(item, items)}
                </Opener>
                <Remove path={`${path}/${item.id}`} name={nameOf(item)}>
                  {props.removal}
                </Remove>
              </>
            )}
          />
        </>
      )}
    </Loaded>
  );
}
