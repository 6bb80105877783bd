// For a gallery that opens only by private link: one card for each person, to cut out and hand over.
import escapeHtml from 'escape-html';
import { toString as drawQrCode } from 'qrcode';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../errors';
import { findEvent } from '../events/repository';
import { summariseSubjects } from '../subjects/repository/subjects';
import { subjectView } from '../subjects/view';
import { describeSubjectLink, ensureSubjectLink } from './subject-links';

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

async function readCards(context: Context, eventId: string, linkOf: typeof describeSubjectLink): Promise<Card[]> {
  const cards: Card[] = [];
  for (const subject of await summariseSubjects(context.db, eventId)) {
    if (subject.hidden || subject.keptCount === 0) continue;
    const { url } = await linkOf(context, eventId, subject.id);
    const { label, coverUrl } = subjectView(context.signer, subject);
    if (url) cards.push({ label, faceUrl: coverUrl, url });
  }
  return cards;
}

export async function prepareCards(context: Context, eventId: string): Promise<{ url: string; count: number }> {
  const cards = await readCards(context, eventId, ensureSubjectLink);
  if (cards.length === 0) throw new Refusal('conflict', 'no_subjects', 'Nobody has been found in the kept photos yet.');
  return { url: context.signer.signUrl(`/cards/${eventId}`, {}, SHEET_SECONDS), count: cards.length };
}

export async function renderCards(context: Context, eventId: string): Promise<string> {
  const event = await findEvent(context.db, eventId);
  if (!event) throw notFound('The event');
  const cards = await readCards(context, eventId, describeSubjectLink);
  const name = escapeHtml(event.name);
  const sections = cards
    .toSorted((a, b) => a.label.localeCompare(b.label, 'en', { numeric: true }))
    .map(
      async ({ label, faceUrl, url }) => `<section><h2>${escapeHtml(label)}</h2>
${faceUrl ? `<img src="${escapeHtml(faceUrl)}" alt="">` : ''}${await drawQrCode(url, { type: 'svg', margin: 2 })}
<p>Scan to see your photos from ${name}.<br><small>${escapeHtml(url)}</small></p></section>`,
    );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${name}: cards</title><style>${STYLE}</style>
<header>Print this page, cut along the lines, and give each person their own card.</header>
<main>${(await Promise.all(sections)).join('')}</main></html>`;
}
