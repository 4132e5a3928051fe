export { default } from './RefusedChanges';
