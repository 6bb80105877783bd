export type { Faults } from './body';
export { type Description, parseDescription } from './description';
export { contentOf, type SimulatedFile } from './objects';
export { Simulator, type SimulatorOptions } from './simulator';
export { simulatedUsb, type SimulatedUsbOptions } from './usb';
