export { default } from './Week';
