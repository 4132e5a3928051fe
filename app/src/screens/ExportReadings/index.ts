export { default } from './ExportReadings';
