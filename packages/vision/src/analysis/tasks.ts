export { analyse } from './analyse';
export { measureFocus } from './focus';
