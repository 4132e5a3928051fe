export { default } from './Day';
