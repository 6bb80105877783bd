import { z } from 'zod';
import { WATERMARK_POSITIONS } from '../branding-rules';
import { done, id, text, timestamp } from '../fields';
import type { RouteTable } from '../route';

const MAX_LINK_LENGTH = 2000;
const MAX_HOSTNAME_LENGTH = 253;
const HOSTNAME = /^([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z]([a-z0-9-]{0,61}[a-z0-9])$/;
// "studio.com:8080" starts with a host and a port, not with a scheme.
const SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+([/?#]|$))/i;

/** An http or https address as people type it. Null for anything else. */
function parseWebAddress(typed: string): URL | null {
  try {
    const url = new URL(SCHEME.test(typed) ? typed : `https://${typed.replace(/^\/\//, '')}`);
    // A user name is how "ann@studio.com" parses, and how a link pretends to lead elsewhere.
    const isPlain = !url.username && !url.password && /^[^\s%]+\.[^\s%]+$/.test(url.hostname);
    return /^https?:$/.test(url.protocol) && isPlain ? url : null;
  } catch {
    return null;
  }
}

/** Empty, or an http or https link. One typed without a scheme gets https. */
export const webLink = text('The link', 0, MAX_LINK_LENGTH)
  .refine((typed) => !typed || parseWebAddress(typed), 'Enter a web address, such as studio.com/books.')
  .overwrite((typed) => parseWebAddress(typed)?.href ?? typed);

/** Takes capitals, a pasted URL and a trailing dot, and gives the bare lower-case name. */
export const hostname = text('The domain', 1, MAX_LINK_LENGTH)
  .overwrite((typed) => parseWebAddress(typed)?.hostname.toLowerCase().replace(/\.$/, '') ?? typed)
  .refine(
    (name) => name.length <= MAX_HOSTNAME_LENGTH && HOSTNAME.test(name),
    'Enter a name such as photos.yourstudio.com.',
  );

const watermarkPos = z.enum(WATERMARK_POSITIONS);
const watermarkOpacity = z.int().min(0).max(100);

export const domainState = z.enum(['none', 'pending', 'verified', 'failed']);
export type DomainState = z.infer<typeof domainState>;

export const brandPicture = z.object({ url: z.string(), width: z.int(), height: z.int() });

const photoOrder = z.enum(['newest', 'oldest']);
const focus = z.number().min(0).max(1);

export const branding = z.object({
  eventId: id,
  coverPhotoId: id.nullable(),
  coverX: focus.describe("The point that every crop of the cover keeps, from the photo's left edge"),
  coverY: focus,
  photoOrder,
  watermarkKey: z.string().nullable(),
  watermark: brandPicture.nullable(),
  watermarkPos,
  watermarkOpacity,
  bannerKey: z.string().nullable(),
  banner: brandPicture.nullable(),
  bannerText: z.string(),
  bannerLink: z.string(),
  bookCtaText: z.string(),
  bookCtaUrl: z.string(),
  customDomain: z.string().nullable(),
  domainState,
  domainTarget: z
    .string()
    .nullable()
    .describe("For the domain's CNAME record. Null until the server has a public name"),
  domainCheckedAt: timestamp.nullable(),
  domainProblem: z.string().nullable().describe('What the last check found instead'),
});
export type Branding = z.infer<typeof branding>;

export const brandingForm = z.object({
  coverPhotoId: id.nullable(),
  coverX: focus,
  coverY: focus,
  photoOrder,
  watermarkPos,
  watermarkOpacity,
  bannerText: text('The banner text', 0, 140),
  bannerLink: webLink,
  bookCtaText: text('The button text', 0, 40),
  bookCtaUrl: webLink,
});
export type BrandingForm = z.infer<typeof brandingForm>;
export type BrandingPatch = Partial<BrandingForm>;

export const domainForm = z.object({ hostname });

export const brandingRoutes = {
  'GET /events/:id/branding': { summary: "A gallery's branding", access: 'event', reply: branding },
  'PATCH /events/:id/branding': {
    summary: 'Change the branding; 402 where the plan forbids a field',
    access: 'event',
    body: brandingForm.partial(),
    reply: branding,
  },
  'POST /events/:id/branding/:image': {
    summary: 'Set the `watermark` or `banner` picture from the multipart field `image`',
    access: 'event',
    body: 'multipart',
    reply: branding,
  },
  'DELETE /events/:id/branding/:image': {
    summary: 'Remove the `watermark` or `banner` picture',
    access: 'event',
    reply: branding,
  },
  'PUT /events/:id/domain': {
    summary: 'Claim a custom domain, and check its record hourly for 72 hours',
    access: 'event',
    body: domainForm,
    reply: branding,
  },
  'POST /events/:id/domain/check': { summary: "Check the domain's record now", access: 'event', reply: branding },
  'DELETE /events/:id/domain': { summary: 'Give up the custom domain', access: 'event', reply: branding },
  'GET /domains/ask': {
    summary: "Caddy's on-demand TLS question: 200 for a verified domain, otherwise 404",
    access: 'public',
    query: z.object({ domain: hostname }),
    reply: done,
  },
} as const satisfies RouteTable;
