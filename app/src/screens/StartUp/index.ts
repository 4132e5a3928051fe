export { default } from './StartUp';
