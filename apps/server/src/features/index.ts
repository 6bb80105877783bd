import type { Feature } from '../feature';
import { accounts } from './accounts/routes';
import { billing } from './billing/routes';
import { books } from './books/routes';
import { culling } from './culling/routes';
import { edits } from './edits/routes';
import { branding } from './branding/routes';
import { domains } from './domains/routes';
import { events } from './events/routes';
import { feedback } from './feedback/routes';
import { guests } from './guests/routes';
import { ingest } from './ingest/jobs';
import { photos } from './photos/routes';
import { presets } from './presets/routes';
import { progress } from './progress/routes';
import { stream } from './stream/routes';
import { subjects } from './subjects/routes';
import { system } from './system/routes';
import { tether } from './tether/routes';
import { uploads } from './uploads/routes';

export const features: Feature[] = [
  system,
  accounts,
  feedback,
  events,
  uploads,
  ingest,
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
  // Keeps one feature to a line.
];
