export { type CameraAddress, formatAddress, parseAddress } from './address';
export {
  BRAND_NAMES,
  describeDates,
  describeHeldBack,
  describeProblem,
  FTP_STEPS,
  listShots,
  SETUP_STEPS,
} from './advice';
export type * from './camera-link';
export { discoverCameras, type FoundCamera, LOCAL_NETWORK, USUAL_HOSTS } from './discovery';
export { linkClosed, messageOf, type Problem, type ProblemCode, problemOf, TetherError } from './errors';
export { replayLink } from './links/replay';
export { usbLink } from './links/usb';
export { webSocketNetwork } from './links/websocket-network';
export { wifiLink } from './links/wifi';
export type * from './platform';
export type { BeginShot, ShotWriter } from './session/saving';
export { SessionReporter } from './session/reporter';
export { isActive, TetherSession, type TetherSnapshot, type TetherState } from './session/session';
export { NOTE_SEEN_EVERY_MS, ORDINARY_DROP_MS } from './session/ledger';
