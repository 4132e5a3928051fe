export { default } from './Learn';
