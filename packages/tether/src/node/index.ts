export { FUJIFILM_PORTS } from '../transport/fujifilm-wireless';
export { PTPIP_PORT } from '../transport/ptpip-packets';
export { folderJournal } from './journal';
export { nodeNetwork } from './network';
export { listPhotos, type PhotoSource } from './photo-files';
export { SimulatorServer, startSimulator } from './simulator-server';
