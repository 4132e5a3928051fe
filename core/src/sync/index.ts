export * from './changes';
export * from './columns';
export * from './edits';
export * from './errors';
export * from './rows';
export * from './stamps';
export * from './wire';
