export { default } from './Sensor';
