export { default } from './CareTeam';
