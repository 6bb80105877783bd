import type { Brand } from '@gallery/contract/rules';
import { type CameraAddress, formatAddress } from '../address';
import type { Attempt, Camera, CameraLink } from '../camera-link';
import { startCamera } from '../dialects/recognise';
import { TetherError } from '../errors';
import type { Address, ByteStream, Journal, Network } from '../platform';
import { loadIdentity } from '../session/identity';
import {
  type AnnouncePorts,
  awaitCallback,
  FUJIFILM_PORTS,
  openFujifilmWireless,
} from '../transport/fujifilm-wireless';
import { openPtpIp } from '../transport/ptpip';
import { PTPIP_PORT } from '../transport/ptpip-packets';
import type { Transport } from '../transport/transport';
import { withRestarts } from './restarts';

/** Shorter than the pause between two retries of a lost camera. */
const FIND_LIMIT_MS = 4000;

export interface WifiLinkOptions {
  brand: Brand;
  eventId: string;
  /** Without a port, a Fujifilm is asked to announce its own. */
  address: CameraAddress;
  network: Network;
  journal: Journal;
  randomUuid: () => string;
  fujifilmPorts?: AnnouncePorts;
}

export function wifiLink(options: WifiLinkOptions): CameraLink {
  const { brand, eventId, address, network, journal, fujifilmPorts = FUJIFILM_PORTS } = options;
  const calledBack = brand === 'fujifilm' && address.port === undefined;
  const notFound = (): TetherError =>
    new TetherError(
      'not-found',
      `Nothing answers at ${formatAddress(address)}. Check that the camera is awake and on this device’s network.`,
    );
  const orNotFound = (error: unknown): never => {
    throw error instanceof TetherError ? error : notFound();
  };

  async function locate({ scope }: Attempt): Promise<Address> {
    if (!calledBack) return { host: address.host, port: address.port ?? PTPIP_PORT };
    const search = scope.child();
    search.closeAfter(FIND_LIMIT_MS, notFound());
    return awaitCallback(search, network, { host: address.host, ports: fujifilmPorts })
      .catch(orNotFound)
      .finally(() => search.close());
  }

  async function openTransport(attempt: Attempt): Promise<Transport> {
    const identity = await loadIdentity(journal, options.randomUuid);
    const to = await locate(attempt);
    const connect = (): Promise<ByteStream> => attempt.scope.own(network.connect(to, FIND_LIMIT_MS)).catch(orNotFound);
    if (brand !== 'fujifilm') return openPtpIp(attempt, { connect, identity, probeFirst: brand === 'nikon' });
    const stream = await connect();
    return openFujifilmWireless(attempt, stream, { identity, ownHost: await network.localAddress(to.host) });
  }

  async function open(attempt: Attempt): Promise<Camera> {
    const transport = await openTransport(attempt);
    return startCamera(transport, brand, { ...attempt, link: 'wifi', eventId, journal, calledBack });
  }

  return { brand, kind: 'wifi', open: (attempt) => withRestarts(attempt, open) };
}
