export { default } from './Passkeys';
