export { TetherPill } from './components/tether-pill';
export { useTether } from './hooks/use-tether';
