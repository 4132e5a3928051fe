// Runs in a thread of its own, which loads nothing else so that it takes little memory.
import SQLite from 'better-sqlite3';

const PASSES = 4;

const copyLog = (file: string): void => {
  const database = new SQLite(file, { fileMustExist: true });
  try {
    // SQLite flushes the file only after a pass during which nothing was written. Each pass is shorter than the last.
    for (let pass = 0; pass < PASSES; pass++) {
      database.pragma('wal_checkpoint(passive)');
    }
  } finally {
    database.close();
  }
};

export default copyLog;
