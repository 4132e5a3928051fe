export * from './columns';
export * from './rows';
export * from './stamps';
export * from './wire';
