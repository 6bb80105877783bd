import type { Choice } from '@gallery/contract';
import { plural } from '@gallery/contract/plural';
import { describeFailure, type Choosing } from '@gallery/guest-client';
import { Check, Heart } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { FieldError } from '../components/notice';
import { Sheet } from '../components/sheet';
import { missingText, tally } from './choosing';

export function SendBar({ choice, unsent, isStuck, send }: Choosing & { choice: Choice }): ReactElement {
  const [asking, setAsking] = useState(false);
  const count = choice.photoIds.length;
  const left = (choice.pickLimit ?? 0) - count;
  const missing = missingText(choice);
  const close = (): void => setAsking(false);
  const Icon = choice.sent ? Check : Heart;
  return (
    <div className="bottom-bar">
      <div className="mx-auto flex min-h-11 max-w-xl items-center gap-3">
        <Icon className="size-5 shrink-0" aria-hidden />
        <div role="status" className="grow">
          <p className="font-bold">{choice.sent ? `${plural(count, 'pick')} sent` : tally(choice)}</p>
          {choice.sent && (
            <p className="text-sm text-muted">To change them, ask the photographer to reopen your choice.</p>
          )}
          {isStuck && (
            <p className="text-sm text-warning">{plural(unsent.length, 'change')} saved here until you reconnect</p>
          )}
        </div>
        {!choice.sent && (
          <button
            className="button button-primary shrink-0 px-8"
            disabled={count === 0}
            onClick={() => setAsking(true)}
          >
            Send
          </button>
        )}
      </div>
      {asking && !choice.sent && (
        <Sheet title={`Send ${plural(count, 'pick')}?`} onClose={close}>
          <p className="text-muted">
            The photographer gets them with your notes. After that, only they can reopen your choice.
          </p>
          {left > 0 && <p>You can still pick {left} more.</p>}
          {missing && <p>{missing}</p>}
          {send.error && <FieldError>{describeFailure(send.error)}</FieldError>}
          <button
            className="button button-primary h-12"
            disabled={send.isPending || unsent.length > 0}
            onClick={() => send.mutate(undefined, { onSuccess: close })}
          >
            {unsent.length > 0 ? 'Saving your last changes…' : 'Send to the photographer'}
          </button>
        </Sheet>
      )}
    </div>
  );
}
