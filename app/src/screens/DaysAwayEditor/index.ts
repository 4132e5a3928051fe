export { default } from './DaysAwayEditor';
