import type { ReactElement } from 'react';

interface ConsentProps {
  text: string;
  agreed: boolean;
  onChange(agreed: boolean): void;
}

export function Consent({ text, agreed, onChange }: ConsentProps): ReactElement {
  return (
    <label className="flex cursor-pointer gap-3 rounded-xl bg-card p-4 text-[15px]">
      <input
        type="checkbox"
        checked={agreed}
        onChange={(event) => onChange(event.target.checked)}
        className="size-6 shrink-0 accent-primary"
      />
      {text}
    </label>
  );
}
