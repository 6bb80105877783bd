import type { Brand } from '@gallery/contract/rules';
import { wrongMode } from '../advice';
import type { Camera } from '../camera-link';
import { TetherError, UNSUPPORTED_MESSAGE } from '../errors';
import { isRefusal, PtpClient } from '../ptp/client';
import { hex, Op, Status } from '../ptp/codes';
import { type DeviceInfo, parseDeviceInfo } from '../ptp/datasets';
import { withNumbering } from '../session/numbering';
import type { Transport } from '../transport/transport';
import { startCanon } from './canon';
import { CanonOp } from './canon-events';
import type { Dialect, DialectContext } from './dialect';
import { startFujifilm } from './fujifilm';
import { startNikon } from './nikon';
import { startSony } from './sony';
import { SonyOp } from './sony-properties';

const DIALECTS: Record<Brand, { start: Dialect; needs: number[] }> = {
  canon: { start: startCanon, needs: [CanonOp.SetRemoteMode, CanonOp.GetEvent, Op.GetPartialObject] },
  nikon: { start: startNikon, needs: [Op.GetObjectHandles, Op.GetPartialObject] },
  sony: { start: startSony, needs: [SonyOp.Connect, SonyOp.GetExtensions, SonyOp.GetAllProps] },
  fujifilm: { start: startFujifilm, needs: [Op.GetObjectHandles, Op.GetObject] },
};

/** By manufacturer and operations. The vendor extension id misleads: Canon and Fujifilm both report 6. */
export function recognise({ manufacturer, operations }: DeviceInfo): Brand {
  const brand = (Object.keys(DIALECTS) as Brand[]).find((name) => manufacturer.toLowerCase().includes(name));
  if (brand && DIALECTS[brand].needs.every((code) => operations.includes(code))) return brand;
  // A Sony lists its remote operations only in PC Remote mode.
  throw brand === 'sony' ? wrongMode(brand) : new TetherError('unsupported', UNSUPPORTED_MESSAGE);
}

/**
 * The camera decides the dialect; `expected` only chooses the advice if it will not say what it is. `onStuck` gives the
 * error to throw when it cannot even open a session.
 */
export async function startCamera(
  transport: Transport,
  expected: Brand,
  context: Omit<DialectContext, 'client' | 'device'>,
  onStuck?: () => Error,
): Promise<Camera> {
  const client = new PtpClient(context.scope, transport, context.log);
  let brand = expected;
  try {
    const described = await client
      .openSession()
      .then(() => client.call(Op.GetDeviceInfo))
      .catch((error: unknown) => Promise.reject(onStuck ? onStuck() : error));
    if (described.length === 0) throw wrongMode(brand);
    const device = parseDeviceInfo(described);
    context.log(`${device.manufacturer} ${device.model}, firmware ${device.firmware}`);
    context.log(`operations ${device.operations.map(hex).join(' ')}`);
    brand = recognise(device);
    const known = { ...context, client, device };
    const camera = await DIALECTS[brand].start(known);
    return camera.catchesUp ? camera : await withNumbering(camera, known);
  } catch (error) {
    const isMode = isRefusal(error, Status.AccessDenied, Status.StoreUnavailable, Status.OperationNotSupported);
    throw isMode ? wrongMode(brand) : error;
  }
}
