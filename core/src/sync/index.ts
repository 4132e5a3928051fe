export * from './changes';
export * from './columns';
export * from './errors';
export * from './rows';
export * from './stamps';
export * from './wire';
