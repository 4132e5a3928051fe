export { default } from './ImportReadings';
