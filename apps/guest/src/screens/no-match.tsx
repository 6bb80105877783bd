import { guestText } from '@gallery/guest-client';
import { SearchX } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Consent } from '../components/consent';
import { FieldError } from '../components/notice';

export function NoMatch({ keepLooking, retry }: { keepLooking(): void; retry(): void }): ReactElement {
  const [agreed, setAgreed] = useState(false);
  const [tried, setTried] = useState(false);
  return (
    <>
      <div role="status" className="flex flex-col items-center gap-2 text-center">
        <SearchX className="size-14 text-faint" strokeWidth={1.25} aria-hidden />
        <h3 className="text-lg font-bold">{guestText.noMatchTitle}</h3>
        <p className="text-muted">{guestText.noMatch}</p>
      </div>
      <Consent text={guestText.keepLookingConsent} agreed={agreed} onChange={setAgreed} />
      {tried && !agreed && <FieldError>{guestText.consentMissing}</FieldError>}
      <div className="flex flex-col gap-2">
        <button className="button button-primary h-12" onClick={agreed ? keepLooking : () => setTried(true)} autoFocus>
          {guestText.keepLooking}
        </button>
        <button className="button h-12" onClick={retry}>
          Try again
        </button>
      </div>
    </>
  );
}
