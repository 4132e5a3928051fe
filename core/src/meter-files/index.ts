export * from './duplicates';
export * from './readingsCsv';
export * from './readMeterFile';
export * from './types';
