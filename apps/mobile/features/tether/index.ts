export { TetherNotices } from './components/tether-notices';
export { TetherPanel } from './components/tether-panel';
export { TetherPill } from './components/tether-pill';
export { useShooterKeys } from './hooks/use-shooter-keys';
export { shootingInto, useResumeTethering, useShotsOnCard } from './hooks/use-tether';
export { stopTethering } from './services/tethering';
