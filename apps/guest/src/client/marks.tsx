// A photo's name, heart and note, in the grid and in the viewer.
import type { GuestPhoto } from '@gallery/contract';
import { MAX_NOTE_LENGTH } from '@gallery/contract/guest-rules';
import { Heart, MessageSquareText } from 'lucide-react';
import { use, useState, type ReactElement } from 'react';
import { Sheet } from '../components/sheet';
import { ChoosingContext } from './choosing';

type Props = { photo: GuestPhoto };

function HeartButton({ photo, className }: Props & { className: string }): ReactElement {
  const { picked, toggle } = use(ChoosingContext);
  const isPicked = picked.has(photo.id);
  return (
    <button
      aria-label={`Pick ${photo.fileName}`}
      aria-pressed={isPicked}
      onClick={() => toggle(photo.id)}
      className={`button w-11 shrink-0 px-0 ${className}`}
    >
      <Heart className="!size-[22px]" fill={isPicked ? 'currentColor' : 'none'} aria-hidden />
    </button>
  );
}

export function Caption({ photo }: Props): ReactElement {
  const { picked, notes } = use(ChoosingContext);
  const tone = picked.has(photo.id) ? 'font-semibold text-ink' : 'text-muted';
  return (
    <div className={`flex w-0 min-w-full items-center gap-1 pl-1.5 text-xs ${tone}`}>
      <span className="mr-auto line-clamp-2 select-all">{photo.fileName}</span>
      {notes[photo.id] && <MessageSquareText className="size-4 shrink-0" role="img" aria-label="Has a note" />}
      <HeartButton photo={photo} className={`bg-transparent ${tone}`} />
    </div>
  );
}

/** However the sheet is closed, the note is kept. */
function NoteSheet({ photo, onClose }: Props & { onClose(): void }): ReactElement {
  const { notes, setNote } = use(ChoosingContext);
  const [first] = useState(notes[photo.id] ?? '');
  const [note, setTyped] = useState(first);

  function save(): void {
    if (note.trim() !== first) setNote(photo.id, note.trim());
    onClose();
  }

  return (
    <Sheet title={photo.fileName} onClose={save}>
      <label className="flex flex-col gap-1.5 text-sm font-medium">
        Note for the photographer
        <textarea
          ref={(field) => field?.setAttribute('autofocus', '')}
          rows={3}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChange={(event) => setTyped(event.target.value)}
          className="rounded-xl bg-control p-4 text-base font-normal"
        />
      </label>
      <button className="button button-primary h-12" onClick={save}>
        Save note
      </button>
    </Sheet>
  );
}

export function Footer({ photo }: Props): ReactElement {
  const { notes, isOpen } = use(ChoosingContext);
  const [writing, setWriting] = useState(false);
  const note = notes[photo.id];
  return (
    <div className="absolute inset-x-0 bottom-0 z-10 flex items-center gap-2 bg-black/70 px-4 pb-[max(12px,env(safe-area-inset-bottom))] pt-3 text-white">
      <div className="min-w-0 grow text-sm">
        <p className="select-all font-semibold">{photo.fileName}</p>
        {note && <p className="line-clamp-3">{note}</p>}
      </div>
      {isOpen && (
        <button className="button button-overlay shrink-0" onClick={() => setWriting(true)}>
          <MessageSquareText aria-hidden />
          Note
        </button>
      )}
      <HeartButton photo={photo} className="button-overlay" />
      {writing && <NoteSheet photo={photo} onClose={() => setWriting(false)} />}
    </div>
  );
}
