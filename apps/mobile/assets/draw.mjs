// Draws the app's icons: `node apps/mobile/assets/draw.mjs`. The mark is a lens aperture whose rim runs on as a cable.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const RIM = 100;
const OPENING = 44;
const BLADES = 6;

/** Each blade continues one side of the opening out to the rim. */
function blades() {
  const apothem = OPENING * Math.cos(Math.PI / BLADES);
  const reach = Math.sqrt(RIM ** 2 - apothem ** 2);
  const blade = (n) => `<path transform="rotate(${(n * 360) / BLADES})" d="M${-OPENING / 2} ${-apothem}H${reach}"/>`;
  return Array.from({ length: BLADES }, (_, n) => blade(n)).join('');
}

/** `span` is the picture's width in the mark's units. */
function picture(span, background) {
  const box = `${-span / 2} ${-span / 2} ${span} ${span}`;
  const ground = background ? `<circle r="${span}" fill="${background}"/>` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${box}">${ground}
    <g fill="none" stroke="#FFFFFF" stroke-width="13" stroke-linecap="round" stroke-linejoin="round">
      <circle r="${RIM}"/>${blades()}<path d="M0 ${RIM}H86"/><circle cx="99" cy="${RIM}" r="7" fill="#FFFFFF"/>
    </g></svg>`;
}

const save = (name, image) => image.png({ palette: true }).toFile(fileURLToPath(new URL(name, import.meta.url)));
const draw = (span, background) => sharp(Buffer.from(picture(span, background)));

await save('icon.png', draw(340, '#121212').removeAlpha());
// Android crops an adaptive icon to the middle 61%.
await save('mark.png', draw(510));
await save('notification.png', draw(240).resize(96));
