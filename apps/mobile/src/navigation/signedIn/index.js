export { default } from './SignedIn';
