export { default } from './DrawnPins';
