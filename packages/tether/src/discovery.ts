import type { Clock } from '@gallery/contract/clock';
import type { Brand } from '@gallery/contract/rules';
import { type CameraAddress, parseHeaders } from './address';
import { BRAND_NAMES } from './advice';
import { problemOf } from './errors';
import type { Address, Network } from './platform';
import { type AnnouncePorts, awaitCallback, FUJIFILM_PORTS } from './transport/fujifilm-wireless';
import { Scope } from './waiting';

export interface FoundCamera {
  name: string;
  address: CameraAddress;
}

/** Where each brand usually sits on its own network. A Fujifilm joins ours, so it has no usual address. */
export const USUAL_HOSTS: Record<Brand, string | null> = {
  canon: '192.168.1.2',
  nikon: '192.168.1.1',
  sony: '192.168.122.1',
  fujifilm: null,
};

const SSDP_TARGETS: Partial<Record<Brand, string[]>> = {
  canon: [
    'urn:schemas-canon-com:service:ICPO-WFTEOSSystemService:1',
    'urn:schemas-canon-com:service:ICPO-SmartPhoneEOSSystemService:1',
  ],
  sony: ['urn:schemas-sony-com:service:ScalarWebAPI:1', 'urn:schemas-sony-com:service:DigitalImaging:1'],
};
const SEARCH_MS = 3000;
const SEARCH_EVERY_MS = 1000;

export interface DiscoveryOptions {
  brand: Brand;
  network: Network;
  clock: Clock;
  /** The system's Bonjour browser, for `_ptp._tcp`. */
  browse(ms: number): Promise<FoundCamera[]>;
  /** Where searches are sent. */
  targets: { ssdp: Address; broadcast: string; fujifilmPorts: AnnouncePorts };
}

export const LOCAL_NETWORK: DiscoveryOptions['targets'] = {
  ssdp: { host: '239.255.255.250', port: 1900 },
  broadcast: '255.255.255.255',
  fujifilmPorts: FUJIFILM_PORTS,
};

async function searchSsdp(scope: Scope, options: DiscoveryOptions, found: FoundCamera[]): Promise<void> {
  const { brand, network, targets } = options;
  const services = SSDP_TARGETS[brand];
  if (!services) return;
  const socket = await scope.own(network.openDatagrams(await network.localAddress(targets.ssdp.host)));
  async function ask(): Promise<never> {
    for (;;) {
      for (const service of services!) {
        const search = `M-SEARCH * HTTP/1.1\r\nHOST: 239.255.255.250:1900\r\nMAN: "ssdp:discover"\r\nMX: 1\r\nST: ${service}\r\n\r\n`;
        await socket.send(new TextEncoder().encode(search), targets.ssdp);
      }
      await scope.sleep(SEARCH_EVERY_MS);
    }
  }
  async function listen(): Promise<void> {
    for (let reply = await socket.receive(); reply; reply = await socket.receive()) {
      const service = parseHeaders(new TextDecoder().decode(reply.bytes)).get('st') ?? '';
      const camera = { name: `${BRAND_NAMES[brand]} camera`, address: { host: reply.host } };
      if (services!.includes(service)) found.push(camera);
    }
  }
  await Promise.race([ask(), listen()]);
}

/** Looks for a few seconds. One way of searching may be barred (iOS restricts multicast) while another works. */
export async function discoverCameras(options: DiscoveryOptions): Promise<FoundCamera[]> {
  const { brand, network, clock, browse, targets } = options;
  const scope = new Scope(clock);
  const found: FoundCamera[] = [];
  scope.closeAfter(SEARCH_MS);
  const searches =
    brand === 'fujifilm'
      ? [
          awaitCallback(scope, network, { host: targets.broadcast, ports: targets.fujifilmPorts }).then(
            ({ name, host }) => found.push({ name, address: { host } }),
          ),
        ]
      : [searchSsdp(scope, options, found), browse(SEARCH_MS).then((cameras) => found.unshift(...cameras))];
  const results = await Promise.allSettled(searches);
  scope.close();
  for (const result of results) {
    if (result.status === 'rejected' && problemOf(result.reason).code === 'permission') throw result.reason;
  }
  return found.filter(
    ({ address }, index) => found.findIndex((other) => other.address.host === address.host) === index,
  );
}
