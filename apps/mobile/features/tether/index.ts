export { TetherPill } from './components/tether-pill';
