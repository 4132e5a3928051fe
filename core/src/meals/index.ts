export * from './guideline';
