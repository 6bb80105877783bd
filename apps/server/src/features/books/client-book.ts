import type { Tx } from '../../db/tables';
import { findBooks, insertBook, updateBook } from './book-repository';
import { NO_PICKS, without } from './picks';

export interface ClientPicks {
  clientLinkId: string;
  name: string;
  picks: { photoId: string; picked: boolean; note: string }[];
}

/** Needs the event's lock. Sending again replaces the client's part of their book, and keeps what was added to it. */
export async function saveClientPicks(tx: Tx, eventId: string, sent: ClientPicks): Promise<string> {
  const { clientLinkId, name } = sent;
  const book =
    (await findBooks(tx, eventId)).find((each) => each.clientLinkId === clientLinkId) ??
    (await insertBook(tx, { eventId, name, clientLinkId, picks: JSON.stringify(NO_PICKS) }));
  const { picked, pinned, dropped, order } = book.picks;
  const locked = sent.picks.filter((pick) => pick.picked).map(({ photoId }) => photoId);
  const withdrawn = without(book.picks.locked, [...locked, ...pinned]);
  const picks = { picked: without([...locked, ...picked], withdrawn), pinned, dropped: without(dropped, locked) };
  const notes = sent.picks.flatMap(({ photoId, note }) => (note ? [[photoId, note]] : []));
  await updateBook(tx, book, {
    picks: JSON.stringify({ ...picks, locked, order }),
    notes: JSON.stringify(Object.fromEntries(notes)),
  });
  return book.id;
}
