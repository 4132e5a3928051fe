export * from './adherence';
export * from './dayTasks';
export * from './dueDays';
export * from './marks';
export * from './percent';
export * from './plan';
export * from './revisions';
export * from './verdict';
