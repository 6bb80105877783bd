// Reads what `gphoto2 --summary` and its debug log say of a real camera, so that the simulator can say the same.
import { type Brand, BRANDS } from '@gallery/contract/rules';

export interface Store {
  id: number;
  isRemovable: boolean;
}

/** A list is null where the text does not give it. The simulator then keeps its own. */
export interface Description {
  brand: Brand;
  manufacturer: string;
  model: string;
  operations: number[] | null;
  properties: number[] | null;
  /** Properties that the camera lists, and then refuses to describe. */
  refused: number[];
  /** The whole numbers among its current settings. */
  values: Map<number, number>;
  stores: Store[] | null;
}

const LOG_PREFIX = /^\d+\.\d{6} .*?\(\d\): ?/gm;
const PROPERTY = /^[^\n]*?(?:\(0x|Property 0x|\((?=\w{4} r[ow] ))([5d][0-9a-f]{3})\b(.*)$/gm;

function codesUnder(text: string, heading: string): number[] | null {
  const list = new RegExp(`${heading}:\\s*\\n((?:\\s*0x[0-9a-f]{4}\\b.*\\n)+)`, 'i').exec(text)?.[1];
  return list ? [...list.matchAll(/^\s*(0x\w{4})/gm)].map(([, code]) => Number(code)) : null;
}

/** A text may describe the camera in several modes, and its last is taken. */
function storesIn(text: string): Store[] | null {
  const stores = new Map<number, Store>();
  for (const [, digits, details = ''] of text.matchAll(/^\s*store_(\w{8}):\s*\n((?:.*\n){3})/gm)) {
    const id = parseInt(digits!, 16);
    if (stores.has(id)) stores.clear();
    stores.set(id, { id, isRemovable: !/Builtin|Eingebaut/i.test(details) });
  }
  return stores.size > 0 ? [...stores.values()] : null;
}

/** Null for a text that names no camera of the four brands. */
export function parseDescription(output: string): Description | null {
  const text = output.replaceAll('\r', '').replace(LOG_PREFIX, '');
  const field = (label: string, setting: string): string | undefined =>
    (new RegExp(`^\\s*${label}: (.+)$`, 'im').exec(text) ??
      new RegExp(`/status/${setting}\\s[^/]*?Current: (.+)`).exec(text))?.[1]?.trim();
  const [manufacturer, model] = [field('Manufacturer', 'manufacturer'), field('Model', 'cameramodel')];
  const brand = BRANDS.find((name) => manufacturer?.toLowerCase().includes(name));
  if (!brand || !manufacturer || !model) return null;

  const lines = [...text.matchAll(PROPERTY)].map(([, digits, rest = '']) => ({ code: parseInt(digits!, 16), rest }));
  const isRefused = ({ rest }: { rest: string }): boolean => /error \w{4}|Fehler \w{4}/.test(rest);
  const answered = new Set(lines.filter((line) => !isRefused(line)).map(({ code }) => code));
  const values = lines.flatMap(({ code, rest }) => {
    const value = /value: (?:.*\()?(\d+)\)?\s*$/.exec(rest)?.[1];
    return value === undefined ? [] : [[code, Number(value)] as const];
  });
  const properties = new Set([
    ...(codesUnder(text, 'Device Properties Supported') ?? []),
    ...lines.map(({ code }) => code),
  ]);
  return {
    brand,
    manufacturer,
    model,
    operations: codesUnder(text, 'Supported operations'),
    properties: properties.size > 0 ? [...properties] : null,
    refused: lines.filter(({ code }) => !answered.has(code)).map(({ code }) => code),
    values: new Map(values),
    stores: storesIn(text),
  };
}
