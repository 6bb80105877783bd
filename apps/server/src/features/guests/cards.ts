// For a gallery that opens only by private link: one card for each person, to cut out and hand over.
import escapeHtml from 'escape-html';
import { renderSVG } from 'uqr';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { Refusal } from '../../errors';
import { inEvent } from '../events/repository';
import { findCurrentSubject, summariseSubjects } from '../subjects/repository/subjects';
import type { SubjectRow } from '../subjects/tables';
import { subjectView } from '../subjects/view';
import { ensureSlug, slugToOffer } from './subject-links';

/** The page holds everyone's link, so its own lasts only long enough to print. */
const SHEET_SECONDS = 900;

const STYLE = `@page { margin: 10mm }
body { margin: 0; font: 10pt system-ui, sans-serif; color: #000; background: #fff }
header { padding: 5mm } @media print { header { display: none } }
section { display: inline-grid; grid-template-columns: 34mm 1fr; gap: 2mm 4mm; box-sizing: border-box; width: 92mm;
  padding: 5mm; border: 0.2mm dashed #999; vertical-align: top; break-inside: avoid; overflow-wrap: anywhere }
h2, p { grid-column: 1 / -1; margin: 0 } h2 { font-size: 13pt } small { font-size: 7pt }
img, svg { width: 34mm; height: 34mm } img { border-radius: 3mm } svg { grid-column: 2; justify-self: end }`;

interface Card {
  label: string;
  faceUrl: string | null;
  url: string;
}

function readCards(
  { db, signer, site }: Context,
  eventId: string,
  slugOf: (tx: Tx, subject: SubjectRow) => Promise<string | null>,
): Promise<{ eventName: string; cards: Card[] }> {
  return inEvent(db, eventId, async (tx, event) => {
    const cards: Card[] = [];
    for (const summary of await summariseSubjects(tx, eventId)) {
      const subject = summary.keptCount > 0 && (await findCurrentSubject(tx, eventId, summary.id));
      const slug = subject && (await slugOf(tx, subject));
      const { label, coverUrl } = subjectView(signer, summary);
      if (slug) cards.push({ label, faceUrl: coverUrl, url: `${site.url}/g/${slug}` });
    }
    return { eventName: event.name, cards };
  });
}

export async function prepareCards(context: Context, eventId: string): Promise<{ url: string; count: number }> {
  const { cards } = await readCards(context, eventId, ensureSlug);
  if (cards.length === 0) throw new Refusal('conflict', 'no_subjects', 'Nobody has been found in the kept photos yet.');
  return { url: context.signer.signUrl(`/cards/${eventId}`, {}, SHEET_SECONDS), count: cards.length };
}

export async function renderCards(context: Context, eventId: string): Promise<string> {
  const { eventName, cards } = await readCards(context, eventId, slugToOffer);
  const name = escapeHtml(eventName);
  const sections = cards
    .toSorted((a, b) => a.label.localeCompare(b.label, 'en', { numeric: true }))
    .map(
      ({ label, faceUrl, url }) => `<section><h2>${escapeHtml(label)}</h2>
${faceUrl ? `<img src="${escapeHtml(faceUrl)}" alt="">` : ''}${renderSVG(url, { ecc: 'M', border: 2 })}
<p>Scan to see your photos from ${name}.<br><small>${escapeHtml(url)}</small></p></section>`,
    );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${name}: cards</title><style>${STYLE}</style>
<header>Print this page, cut along the lines, and give each person their own card.</header>
<main>${sections.join('')}</main></html>`;
}
