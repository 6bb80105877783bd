import type { EditParams } from '@gallery/contract';
import type { RgbImage } from '../image/rgb-image';

export type ColourParams = Pick<EditParams, 'temp' | 'tint' | 'exposure' | 'contrast'>;

const LUMINANCE = [0.2126, 0.7152, 0.0722] as const;
/** Stops of red, green and blue at the end of each slider. Full warmth is about daylight to open shade. */
const TEMP_STOPS = [0.4, 0, -0.6] as const;
const TINT_STOPS = [0.15, -0.25, 0.15] as const;
/** Linear light above this bends towards white, so that a brightened dress keeps its folds. */
const SHOULDER = 0.7;
/** 18% grey in sRGB, which contrast leaves where it is. */
const MID_GREY = 0.46;
const MAX_CONTRAST_GAIN = 0.7;
const MAX_CONTRAST_LOSS = 0.4;

function toLinear(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function toSrgb(light: number): number {
  return light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;
}

/** White balance is scaled to keep grey's luminance, so only exposure changes brightness. */
function channelGains({ temp, tint, exposure }: ColourParams): number[] {
  const balance = TEMP_STOPS.map((stops, channel) => 2 ** ((stops * temp + TINT_STOPS[channel]! * tint) / 100));
  const luminance = balance.reduce((sum, gain, channel) => sum + gain * LUMINANCE[channel]!, 0);
  return balance.map((gain) => (gain / luminance) * 2 ** exposure);
}

/** The shoulder starts with the slope of the straight part, and takes the old white to white. */
function expose(light: number, gain: number): number {
  const lit = light * gain;
  if (gain <= 1 || lit <= SHOULDER) return lit;
  const room = 1 - SHOULDER;
  const over = (lit - SHOULDER) / room;
  return SHOULDER + (room * over) / (1 + over * (1 - room / (gain - SHOULDER)));
}

/** More contrast is an S-curve that clips nothing. */
function applyContrast(value: number, contrast: number): number {
  if (contrast <= 0) return MID_GREY + (value - MID_GREY) * (1 + (MAX_CONTRAST_LOSS * contrast) / 100);
  const slope = 1 + (MAX_CONTRAST_GAIN * contrast) / 100;
  if (value < MID_GREY) return MID_GREY * (value / MID_GREY) ** slope;
  return 1 - (1 - MID_GREY) * (Math.max(0, 1 - value) / (1 - MID_GREY)) ** slope;
}

function curveOf(gain: number, contrast: number): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, level) =>
    Math.round(255 * applyContrast(toSrgb(expose(toLinear(level / 255), gain)), contrast)),
  );
}

/** In place. Every step works on one channel at a time, so all four fold into three look-up tables. */
export function gradeColour({ data }: RgbImage, params: ColourParams): void {
  if (!params.temp && !params.tint && !params.exposure && !params.contrast) return;
  const [red, green, blue] = channelGains(params).map((gain) => curveOf(gain, params.contrast));
  lookUp(data, red!, green!, blue!);
}

/** Two neighbouring bytes at once, as a little-endian 16-bit number. */
function pairTable(first: Uint8Array, second: Uint8Array): Uint16Array {
  const table = new Uint16Array(1 << 16);
  for (let pair = 0; pair < table.length; pair++) table[pair] = first[pair & 0xff]! | (second[pair >> 8]! << 8);
  return table;
}

/** Takes four pixels as three 32-bit words, which is about three times as fast as a byte at a time. */
function lookUp(data: Uint8Array, red: Uint8Array, green: Uint8Array, blue: Uint8Array): void {
  const [redGreen, blueRed, greenBlue] = [pairTable(red, green), pairTable(blue, red), pairTable(green, blue)];
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const end = data.length - (data.length % 12);
  for (let at = 0; at < end; at += 12) {
    const first = view.getInt32(at, true);
    const second = view.getInt32(at + 4, true);
    const third = view.getInt32(at + 8, true);
    view.setInt32(at, redGreen[first & 0xffff]! | (blueRed[first >>> 16]! << 16), true);
    view.setInt32(at + 4, greenBlue[second & 0xffff]! | (redGreen[second >>> 16]! << 16), true);
    view.setInt32(at + 8, blueRed[third & 0xffff]! | (greenBlue[third >>> 16]! << 16), true);
  }
  for (let at = end; at < data.length; at += 3)
    data.set([red[data[at]!]!, green[data[at + 1]!]!, blue[data[at + 2]!]!], at);
}
