import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { toCsv } from '../csv';
import { LIMITS } from '../records';
import type { FileSheet, MeterFileRefusal } from './types';

// A time with no date counts from the workbook's first day, which is in 1899 or 1904.
const LAST_YEAR_OF_BARE_TIMES = 1904;

const textOf = (cell: unknown): string => {
  if (cell instanceof Date) {
    // A time is a fraction of a day, so 7:10 can come out as 7:09:59.999.
    const moment = new Date(Math.round(cell.getTime() / 1000) * 1000);
    const text = Number.isNaN(moment.getTime()) ? '' : moment.toISOString().slice(0, 19).replace('T', ' ');
    return moment.getUTCFullYear() <= LAST_YEAR_OF_BARE_TIMES ? text.slice(11) : text;
  }
  // One line for each row, so that a line's number is the row's.
  return typeof cell === 'number' ? String(Number(cell.toFixed(2))) : String(cell ?? '').replace(/[\r\n]+/g, ' ');
};

/**
 * The library would unpack a large sheet in a Web Worker, which Hermes lacks, so it gets the parts already unpacked.
 * Undefined if they are past the limit.
 */
const unpacked = (bytes: Uint8Array): Uint8Array | undefined => {
  let room: number = LIMITS.meterFileBytes;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => /\.(xml|rels)$/.test(name) && (room -= originalSize) >= 0,
  });
  return room < 0 ? undefined : zipSync(parts, { level: 0 });
};

export const readWorkbook = async (bytes: Uint8Array): Promise<FileSheet[] | MeterFileRefusal> => {
  try {
    const plain = unpacked(bytes);
    if (!plain) {
      return { status: 'too-large' };
    }
    const sheets = await readXlsxFile(plain.buffer as ArrayBuffer);
    return sheets.map(({ sheet, data }) => ({ name: sheet, text: toCsv(data.map((row) => row.map(textOf))) }));
  } catch {
    return { status: 'bad-workbook' };
  }
};
