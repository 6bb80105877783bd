import type { GalleryEntry } from '@gallery/contract';
import { describeFailure, formatEventDate, guestText, useUnlock } from '@gallery/guest-client';
import { Eye, EyeOff, LockKeyhole } from 'lucide-react';
import { useState, type FormEvent, type ReactElement } from 'react';
import { FieldError } from '../components/notice';

export function Entry({ entry }: { entry: GalleryEntry }): ReactElement {
  const unlock = useUnlock();
  const [password, setPassword] = useState('');
  const [shown, setShown] = useState(false);
  const [missing, setMissing] = useState(false);
  const problem = missing ? guestText.passwordMissing : unlock.error && describeFailure(unlock.error);

  function submit(event: FormEvent): void {
    event.preventDefault();
    setMissing(!password.trim());
    if (password.trim()) unlock.mutate(password);
  }

  return (
    <form onSubmit={submit} className="m-auto flex w-full max-w-sm flex-col gap-5 px-5 pb-24 pt-10">
      <div className="flex flex-col items-center gap-1 text-center">
        <LockKeyhole className="mb-3 size-14 text-faint" strokeWidth={1.25} aria-hidden />
        <h1 className="text-2xl font-bold">{entry.name}</h1>
        <p className="text-muted">{formatEventDate(entry.date)}</p>
      </div>
      <div className="flex flex-col gap-1.5">
        <label htmlFor="password" className="text-sm font-medium">
          Password
        </label>
        <div className="relative">
          <input
            id="password"
            type={shown ? 'text' : 'password'}
            value={password}
            onChange={(event) => setPassword(event.target.value)}
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect="off"
            enterKeyHint="go"
            aria-invalid={Boolean(problem)}
            aria-describedby="password-note"
            className="h-12 w-full rounded-xl bg-control pl-4 pr-12"
          />
          <button
            type="button"
            aria-label={shown ? 'Hide what I type' : 'Show what I type'}
            onClick={() => setShown(!shown)}
            className="button absolute inset-y-0 right-0 w-12 px-0 text-muted"
          >
            {shown ? <EyeOff aria-hidden /> : <Eye aria-hidden />}
          </button>
        </div>
        {problem ? (
          <FieldError id="password-note">{problem}</FieldError>
        ) : (
          <p id="password-note" className="text-sm text-muted">
            {guestText.locked}
          </p>
        )}
      </div>
      <button className="button button-primary h-12" disabled={unlock.isPending}>
        {unlock.isPending ? 'Opening…' : 'Open gallery'}
      </button>
    </form>
  );
}
