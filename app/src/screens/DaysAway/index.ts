export { default } from './DaysAway';
