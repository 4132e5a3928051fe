import type { FileSheet, MeterFileRefusal } from './types';

// Node, browsers and Expo all have it, but the language's own types do not.
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string };

const ZIP_START = [0x50, 0x4b, 0x03, 0x04];

/** The workbook library is loaded only when a file needs it. */
export const openMeterFile = async (bytes: Uint8Array): Promise<FileSheet[] | MeterFileRefusal> =>
  ZIP_START.every((byte, place) => bytes[place] === byte)
    ? (await import('./workbook')).readWorkbook(bytes)
    : [{ name: '', text: new TextDecoder().decode(bytes) }];
