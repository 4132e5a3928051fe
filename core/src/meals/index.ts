export * from './fastingWindow';
export * from './guideline';
export * from './mealTime';
