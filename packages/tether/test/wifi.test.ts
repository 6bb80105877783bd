import { BRANDS } from '@gallery/contract/rules';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { webSocketNetwork } from '../src';
import { nodeNetwork } from '../src/node';
import { onWifi, photo, until } from './support';

const networks = { TCP: nodeNetwork, WebSocket: webSocketNetwork(WebSocket as any) };

describe.each(BRANDS)('%s over Wi-Fi', (brand) => {
  it.each(['TCP', 'WebSocket'] as const)('delivers shots in pieces over %s, with model and battery', async (name) => {
    const { camera, connect } = await onWifi(brand);
    const tether = connect({ network: networks[name] });
    await camera.connected();
    const files = [photo('A_0001.JPG'), photo('A_0002.JPG', 5_000_001), photo('A_0003.JPG', 1024 * 1024)];
    for (const file of files) await camera.shoot(file);

    await until(() => tether.session.snapshot.shotsReceived === 3);
    expect(tether.saved).toMatchObject(files.map(({ name, hash }) => ({ name, hash })));
    expect(tether.disk.largestPiece).toBeLessThan(4 * 1024 * 1024);
    expect(tether.session.snapshot).toMatchObject({ model: camera.body.identity.model, notices: [] });
    expect(tether.session.snapshot.battery).toBeGreaterThan(50);
    expect(tether.states()).toEqual(['connecting', 'connected']);
  });
});
