import { posix } from 'node:path';
import { fileIdsOf } from '../clinic/publishedFiles';
import type { Db } from '../db/database';
import { recordOfRow } from '../records/storedRows';
import { fileIdField } from './fileStore';

/** The paths, inside a data folder, of the media that its records name. */
export const namedFiles = async (db: Db): Promise<string[]> => {
  const rows = await db
    .selectFrom('records')
    .select(['owner', 'collection', 'id', 'stamp', 'data'])
    // Naming the owners lets the key be used, so that no tick is read.
    .where('owner', 'in', db.selectFrom('feeds').select('owner'))
    .where('collection', 'in', ['attachments', 'reports', 'content'])
    .where('data', 'is not', null)
    .execute();
  const paths = rows.flatMap((row) =>
    (row.collection === 'attachments'
      ? [recordOfRow('attachments', row).fileId]
      : fileIdsOf([recordOfRow(row.collection, row)])
    )
      .filter((fileId) => fileIdField.safeParse(fileId).success)
      .map((fileId) => posix.join('media', row.owner, fileId)),
  );
  return [...new Set(paths)];
};
