import type { Feature } from '../feature';
import { accounts } from './accounts/routes';
import { billing } from './billing/routes';
import { books } from './books/routes';
import { clients } from './clients/routes';
import { culling } from './culling/routes';
import { edits } from './edits/routes';
import { branding } from './branding/routes';
import { domains } from './domains/routes';
import { eventSettings } from './event-settings/routes';
import { feedback } from './feedback/routes';
import { ftp } from './ftp/routes';
import { guests } from './guests/routes';
import { keys } from './keys/routes';
import { photos } from './photos/routes';
import { pipeline } from './pipeline/routes';
import { presets } from './presets/routes';
import { progress } from './progress/routes';
import { stream } from './stream/routes';
import { subjects } from './subjects/routes';
import { system } from './system/routes';
import { tether } from './tether/routes';

export const features: Feature[] = [
  system,
  accounts,
  feedback,
  eventSettings,
  pipeline,
  photos,
  subjects,
  stream,
  tether,
  progress,
  culling,
  edits,
  presets,
  billing,
  guests,
  branding,
  domains,
  books,
  keys,
  ftp,
  clients,
];
