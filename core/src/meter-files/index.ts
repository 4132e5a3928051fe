export { lackOf } from './columns';
export { copyFinder, isFromFile } from './copies';
export * from './duplicates';
export * from './importLog';
export * from './openMeterFile';
export * from './readingsCsv';
export * from './readMeterFile';
export * from './types';
export { likelyTimeOf } from './vocabulary';
