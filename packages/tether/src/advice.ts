// What to tell the photographer. The phone and the command line show the same words.
import { plural } from '@gallery/contract/plural';
import type { Brand } from '@gallery/contract/rules';
import type { HeldBack, LinkKind } from './camera-link';
import { type Problem, type ProblemCode, TetherError, UNSUPPORTED_MESSAGE } from './errors';

export const BRAND_NAMES: Record<Brand, string> = {
  canon: 'Canon',
  sony: 'Sony',
  nikon: 'Nikon',
  fujifilm: 'Fujifilm',
};

export const SETUP_STEPS: Record<Brand, Record<LinkKind, readonly string[]>> = {
  canon: {
    usb: [
      'Turn the camera’s Wi-Fi off. If it has “Choose USB connection app”, pick Photo Import/Remote Control.',
      'Plug in a data cable and switch the camera on.',
    ],
    wifi: [
      'In the camera’s Wi-Fi menu, choose Remote control (EOS Utility) and add a new device.',
      'Join the camera’s network on this phone, or put both on the same one.',
      'Connect while the camera waits for pairing, then press OK on the camera.',
    ],
  },
  sony: {
    usb: ['Set USB Connection Mode to PC Remote (Remote Shooting).', 'Plug in a data cable and switch the camera on.'],
    wifi: [
      'Turn PC Remote on, with Wi-Fi Direct or an access point as its connection method.',
      'Turn Access Authentication off.',
      'Join the camera’s network on this phone, and confirm the pairing on the camera.',
    ],
  },
  nikon: {
    usb: ['If the setup menu has a USB item, set it to MTP/PTP.', 'Plug in a data cable and switch the camera on.'],
    wifi: [
      'Choose Connect to smart device › Wi-Fi connection, or Connect to computer › Camera control.',
      'Join the camera’s network on this phone, and confirm the pairing on the camera.',
    ],
  },
  fujifilm: {
    usb: ['Set Connection Mode to USB Tether Shooting Fixed.', 'Plug in a data cable and switch the camera on.'],
    wifi: [
      'Join the camera to the same router as this phone, or to this phone’s hotspot.',
      'Set Connection Mode to Wireless Tether Shooting Fixed.',
    ],
  },
};

export const FTP_STEPS: Record<Brand, readonly string[]> = {
  canon: [
    'In the network menu, choose Transfer images to FTP server, and join a network that reaches the server.',
    'Enter the values. Leave the proxy off, choose Login Password, and keep Root folder as the target.',
    'In FTP transfer settings, enable Automatic transfer.',
  ],
  sony: [
    'Join a network that reaches the server, and open Network › FTP Transfer › FTP Transfer Func.',
    'Under Server Setting, enter the values in Destination Settings and User Info Settings.',
    'Turn FTP Function and Auto FTP Transfer on.',
  ],
  nikon: [
    'In the network menu, choose Connect to FTP server › Network settings › Create profile.',
    'Join a network that reaches the server, enter the values, and keep Home folder as the destination.',
    'Under Options, turn Auto upload on, and leave Delete after upload off.',
  ],
  fujifilm: [
    'In Network/USB Setting, create a connection setting with the wizard, and choose FTP Transfer.',
    'Join a network that reaches the server, enter the values, and keep the root folder.',
    'In FTP Optional Setting, turn Auto Image Transfer Order on.',
  ],
};

export const MODE_ADVICE: Record<Brand, string> = {
  canon: 'Set the camera’s connection to Photo Import/Remote Control (USB) or EOS Utility (Wi-Fi).',
  sony: 'Set the camera’s USB Connection Mode to PC Remote, not Mass Storage or MTP. Over Wi-Fi, turn PC Remote on.',
  nikon: 'Switch the camera from Picture transfer to Camera control, or use Connect to smart device.',
  fujifilm: 'Set the camera’s Connection Mode to USB Tether Shooting or Wireless Tether Shooting, not Card Reader.',
};

export const CARD_ADVICE: Record<Brand, string> = {
  canon: 'Check that a card is in and unlocked, then switch the camera off and on.',
  sony: 'In PC Remote settings, set Still Img. Save Dest. to PC+Camera.',
  nikon: 'Check that a card is in and unlocked, then switch the camera off and on.',
  fujifilm: 'Check that a card is in and unlocked. Until then the camera’s queue is left alone, and it will fill up.',
};

export const NOT_PAIRED_ADVICE =
  'The camera has not accepted this device. In its network menu, add a new device or start Pairing, then connect again.';

export function wrongMode(brand: Brand): TetherError {
  return new TetherError('wrong-mode', MODE_ADVICE[brand]);
}

const NAMES_SHOWN = 4;

export function listShots(names: readonly string[]): string {
  return names.length <= NAMES_SHOWN ? names.join(', ') : `${names.length} shots from ${names[0]} to ${names.at(-1)}`;
}

export function describeMissed(brand: Brand, names: readonly string[]): string {
  const advice = `${BRAND_NAMES[brand]} cameras do not send shots taken while disconnected. Import them from the card.`;
  return names.length === 0 ? advice : `${advice} Missing: ${listShots(names)}.`;
}

/** In brackets, to follow other words. Empty when neither is known. */
export function describeDates(from: number | null, to: number | null): string {
  const format = new Intl.DateTimeFormat('en-GB', {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  const dates = [...new Set([from, to].flatMap((time) => (time === null ? [] : format.format(time))))];
  return dates.length > 0 ? ` (${dates.join(' to ')})` : '';
}

export function describeHeldBack({ files, from, to }: HeldBack): string {
  const when = describeDates(from, to);
  return `The card holds ${plural(files, 'file')} shot while the camera was away from this event${when}.`;
}

const PROBLEM_TITLES: Record<ProblemCode, string> = {
  permission: 'Permission denied',
  'not-found': 'Camera not found',
  'wrong-mode': 'Wrong camera mode',
  'not-paired': 'Camera not paired',
  unsupported: 'Unsupported camera',
  link: 'Connection failed',
  storage: 'Cannot save shots',
  'event-gone': 'Tethering stopped',
};

export function describeProblem({ code, message }: Problem): string {
  return message === UNSUPPORTED_MESSAGE ? message : `${PROBLEM_TITLES[code]}. ${message}`;
}
