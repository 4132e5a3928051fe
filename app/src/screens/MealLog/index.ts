export { default } from './MealLog';
