import { describeFailure } from '@gallery/guest-client';
import { CloudOff, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface NoticeProps {
  icon: LucideIcon;
  /** For a notice that is the whole page. */
  heading?: string;
  text: string;
  children?: ReactNode;
}

export function Notice({ icon: Icon, heading, text, children }: NoticeProps): ReactElement {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center gap-3 px-5 py-12 text-center">
      <Icon className="size-14 text-faint" strokeWidth={1.25} aria-hidden />
      {heading && <h1 className="text-xl font-bold">{heading}</h1>}
      <p role="status" className="text-muted">
        {text}
      </p>
      {children}
    </div>
  );
}

export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <p role="status" className="m-auto flex items-center justify-center gap-2 py-12 text-muted">
      <LoaderCircle className="size-5 motion-safe:animate-spin" aria-hidden />
      {label}
    </p>
  );
}

export function Waiting({ error, retry }: { error: Error | null; retry: () => unknown }): ReactElement {
  if (!error) return <Spinner label="Loading…" />;
  return (
    <Notice icon={CloudOff} text={describeFailure(error)}>
      <button className="button" onClick={() => retry()}>
        Try again
      </button>
    </Notice>
  );
}

export function FieldError({ id, children }: { id?: string; children: ReactNode }): ReactElement {
  return (
    <p id={id} role="alert" className="text-sm text-danger">
      {children}
    </p>
  );
}
