export { default } from './TownHall';
