export { default } from './Recipe';
