export { default } from './Reports';
