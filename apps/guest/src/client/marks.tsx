// A photo's name, heart and note, in the grid and in the viewer.
import type { GuestPhoto } from '@gallery/contract';
import { MAX_NOTE_LENGTH } from '@gallery/contract/guest-rules';
import { Heart, MessageSquareText } from 'lucide-react';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Sheet } from '../components/sheet';
import { ChoosingContext } from './choosing';

type Props = { photo: GuestPhoto };

function HeartButton({ photo, className = '' }: Props & { className?: string }): ReactElement {
  const { picked, toggle } = use(ChoosingContext);
  const isPicked = picked.has(photo.id);
  return (
    <button
      aria-label={`Pick ${photo.fileName}`}
      aria-pressed={isPicked}
      onClick={() => toggle(photo.id)}
      className={`button size-11 shrink-0 rounded-full p-0 ${isPicked ? 'bg-white text-black' : 'bg-black/45 text-white'} ${className}`}
    >
      <Heart className="!size-5" fill={isPicked ? 'currentColor' : 'none'} aria-hidden />
    </button>
  );
}

export function Caption({ photo }: Props): ReactElement {
  const { picked, notes } = use(ChoosingContext);
  const isPicked = picked.has(photo.id);
  return (
    <div
      className={`flex h-7 w-0 min-w-full items-center gap-1 rounded-b px-2 text-xs ${isPicked ? 'bg-primary font-semibold text-on-primary' : 'text-muted'}`}
    >
      {/* A long name loses its start, since its number is at the end. */}
      <span dir="rtl" className="mr-auto select-all truncate">
        <bdi>{photo.fileName.replace(/\.\w+$/, '')}</bdi>
      </span>
      {notes[photo.id] && <MessageSquareText className="size-4 shrink-0" role="img" aria-label="Has a note" />}
      <HeartButton photo={photo} className="absolute bottom-7 right-0 border-4 border-transparent bg-clip-padding" />
    </div>
  );
}

/** The note is kept however the sheet goes, also when the viewer is rebuilt beneath it or the page is left. */
function NoteSheet({ photo, onClose }: Props & { onClose(): void }): ReactElement {
  const { notes, setNote } = use(ChoosingContext);
  const [note, setTyped] = useState(notes[photo.id] ?? '');
  const saved = useRef(note);

  const save = useEffectEvent(() => {
    if (note.trim() !== saved.current) setNote(photo.id, (saved.current = note.trim()));
  });
  useEffect(() => {
    const onLeave = (): void => save();
    document.addEventListener('visibilitychange', onLeave);
    return () => {
      document.removeEventListener('visibilitychange', onLeave);
      save();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, []);

  return (
    <Sheet title={photo.fileName} onClose={onClose}>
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
      <button className="button button-primary h-12" onClick={onClose}>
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
    <div className="absolute inset-x-0 bottom-0 z-10 flex items-center gap-2 bg-black/70 px-4 pb-[max(10px,env(safe-area-inset-bottom))] pt-2.5 text-white">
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
      <HeartButton photo={photo} className="ring-1 ring-white/40" />
      {writing && <NoteSheet photo={photo} onClose={() => setWriting(false)} />}
    </div>
  );
}
