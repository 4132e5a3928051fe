export { default } from './ReadingHabits';
