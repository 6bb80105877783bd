import { X } from 'lucide-react';
import { useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { useBackCloses } from '../hooks/use-back-closes';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet on phones and a centred dialog on wide screens. The browser traps and returns the focus. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const close = (): void => dialog.current?.close();
  useEffect(() => dialog.current?.showModal(), []);
  useBackCloses(close);
  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onClose={onClose}
      onClick={(event) => event.target === dialog.current && close()}
      className="mb-0 w-full max-w-[540px] overscroll-contain rounded-t-2xl bg-sheet text-ink backdrop:bg-black/60 sm:mb-auto sm:rounded-2xl"
    >
      <div className="flex flex-col gap-4 px-5 pb-[max(20px,env(safe-area-inset-bottom))] pt-3">
        <div className="flex items-center justify-between">
          <h2 id={titleId} className="text-xl font-bold">
            {title}
          </h2>
          <button className="button -mr-3 w-11 bg-transparent px-0" aria-label="Close" onClick={close}>
            <X aria-hidden />
          </button>
        </div>
        {children}
      </div>
    </dialog>
  );
}
