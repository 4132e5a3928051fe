export { default } from './Progress';
