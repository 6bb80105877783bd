import { Reader } from './bytes';

export interface DeviceInfo {
  extensionId: number;
  operations: number[];
  properties: number[];
  manufacturer: string;
  model: string;
  firmware: string;
  serial: string;
}

export interface ObjectInfo {
  storage: number;
  format: number;
  size: number;
  name: string;
  /** As the camera wrote it; may be empty. */
  captureDate: string;
}

const OBJECT_INFO_STRINGS_AT = 52;

/** Cameras leave trailing strings out. */
function optionalString(reader: Reader): string {
  return reader.remaining > 0 ? reader.string().trim() : '';
}

export function parseDeviceInfo(data: Uint8Array): DeviceInfo {
  const reader = new Reader(data).skip(2);
  const extensionId = reader.u32();
  reader.skip(2).string();
  reader.skip(2);
  const [operations, , properties] = Array.from({ length: 5 }, () => reader.array(2));
  return {
    extensionId,
    operations: operations!,
    properties: properties!,
    manufacturer: optionalString(reader),
    model: optionalString(reader),
    firmware: optionalString(reader),
    serial: optionalString(reader),
  };
}

export function parseObjectInfo(data: Uint8Array): ObjectInfo {
  const numbers = new Reader(data);
  const strings = new Reader(data).skip(OBJECT_INFO_STRINGS_AT);
  return {
    storage: numbers.u32(),
    format: numbers.u16(),
    size: numbers.skip(2).u32(),
    name: optionalString(strings),
    captureDate: optionalString(strings),
  };
}

const PTP_DATE = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)(?:\.(\d))?(?:(Z)|([+-]\d\d)(\d\d))?/;

/** Without a zone, the camera's clock is taken to be set like this device's. */
export function parseDate(text: string): number | null {
  const match = PTP_DATE.exec(text);
  if (!match) return null;
  const [, year, month, day, hour, minute, second, tenths = '0', utc = '', zoneHours, zoneMinutes] = match;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : utc;
  const time = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}.${tenths}00${zone}`);
  return Number.isNaN(time) ? null : time;
}
