export { default } from './ExportTasks';
