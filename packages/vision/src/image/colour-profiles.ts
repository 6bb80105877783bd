// ICC profiles for the colour spaces that cameras name with a tag instead of embedding a profile.

type Xyz = readonly [number, number, number];
type Primaries = readonly [red: Xyz, green: Xyz, blue: Xyz];
/** From a stored value to linear light, both from 0 to 1. */
type Curve = (value: number) => number;

const D50: Xyz = [0.9642, 1, 0.82491];

// Adapted to D50, as ICC requires.
const BT709: Primaries = [
  [0.43607, 0.22249, 0.01392],
  [0.38515, 0.71687, 0.09708],
  [0.14307, 0.06061, 0.7141],
];
const ADOBE: Primaries = [
  [0.60974, 0.31111, 0.01947],
  [0.20528, 0.62567, 0.06087],
  [0.14919, 0.06322, 0.74457],
];
const P3: Primaries = [
  [0.51512, 0.2412, -0.00105],
  [0.29198, 0.69225, 0.04189],
  [0.1571, 0.06657, 0.78407],
];
const BT2020: Primaries = [
  [0.67348, 0.27904, -0.00194],
  [0.16567, 0.67535, 0.02998],
  [0.12505, 0.04561, 0.79684],
];

const HIGHLIGHT_KNEE = 0.6;
/** HDR holds light above paper white; it is rolled off instead of clipped. */
function rollOff(light: number): number {
  const room = 1 - HIGHLIGHT_KNEE;
  const excess = light - HIGHLIGHT_KNEE;
  return excess <= 0 ? light : HIGHLIGHT_KNEE + (room * excess) / (excess + room);
}

const srgbCurve: Curve = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const adobeCurve: Curve = (value) => value ** (563 / 256);
// Both from ITU-R BT.2100, scaled so that its reference white (BT.2408) is 1.
const pqCurve: Curve = (value) => {
  const power = value ** (1 / 78.84375);
  const nits = 10_000 * (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578125);
  return rollOff(nits / 203);
};
const hlgCurve: Curve = (value) => {
  const scene = value <= 0.5 ? value ** 2 / 3 : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return rollOff((scene / 0.265) ** 1.2);
};

const HEADER_BYTES = 128;
const TAG_ENTRY_BYTES = 12;
const CURVE_POINTS = 256;

function words(...values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer).swap32();
}

function xyzNumbers(xyz: Xyz): Buffer {
  return words(...xyz.map((value) => Math.round(value * 0x10000)));
}

function matrixProfile([red, green, blue]: Primaries, curve: Curve): Buffer {
  const typed = (type: string, ...parts: Buffer[]): Buffer => Buffer.concat([Buffer.from(type), words(0), ...parts]);
  const xyzTag = (xyz: Xyz): Buffer => typed('XYZ ', xyzNumbers(xyz));
  const points = Uint16Array.from({ length: CURVE_POINTS }, (_, at) => curve(at / (CURVE_POINTS - 1)) * 0xffff);
  const tone = typed('curv', words(CURVE_POINTS), Buffer.from(points.buffer).swap16());
  const tags = Object.entries({
    wtpt: xyzTag(D50),
    rXYZ: xyzTag(red),
    gXYZ: xyzTag(green),
    bXYZ: xyzTag(blue),
    rTRC: tone,
    gTRC: tone,
    bTRC: tone,
  });

  let offset = HEADER_BYTES + 4 + tags.length * TAG_ENTRY_BYTES;
  const table = tags.flatMap(([name, data]) => {
    offset += data.length;
    return [Buffer.from(name), words(offset - data.length, data.length)];
  });
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt32BE(offset, 0);
  header.writeUInt32BE(0x02100000, 8);
  header.write('mntrRGB XYZ ', 12);
  header.write('acsp', 36);
  xyzNumbers(D50).copy(header, 68);
  return Buffer.concat([header, words(tags.length), ...table, ...tags.map(([, data]) => data)]);
}

export function adobeRgbProfile(): Buffer {
  return matrixProfile(ADOBE, adobeCurve);
}

const CODED_PRIMARIES: Record<number, Primaries> = { 9: BT2020, 12: P3 };
const CODED_CURVES: Record<number, Curve> = { 16: pqCurve, 18: hlgCurve };

/** The profile for a pair of ITU-T H.273 codes, as HEIF files carry them; null when they mean sRGB. */
export function codedProfile(primariesCode: number, transferCode: number): Buffer | null {
  const primaries = CODED_PRIMARIES[primariesCode];
  const curve = CODED_CURVES[transferCode];
  return primaries || curve ? matrixProfile(primaries ?? BT709, curve ?? srgbCurve) : null;
}
