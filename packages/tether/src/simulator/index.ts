export type { Faults } from './body';
export { contentOf, type SimulatedFile } from './objects';
export { Simulator, type SimulatorOptions } from './simulator';
export { simulatedUsb, type SimulatedUsbOptions } from './usb';
