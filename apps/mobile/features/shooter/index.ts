export { ShooterWork } from './components/shooter-work';
