export * from './dateSpellings';
export * from './table';
export * from './timeSpellings';
export * from './toCsv';
