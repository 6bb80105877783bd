import { downloadProblem } from '@gallery/guest-client';
import { Download, LoaderCircle } from 'lucide-react';
import { useState, type ComponentProps, type MouseEvent, type ReactElement } from 'react';
import { toast } from './toast';

export function DownloadLink({ href, children, ...link }: ComponentProps<'a'> & { href: string }): ReactElement {
  const [asking, setAsking] = useState(false);

  async function download(event: MouseEvent): Promise<void> {
    event.preventDefault();
    if (asking) return;
    setAsking(true);
    const problem = await downloadProblem(href);
    setAsking(false);
    if (problem) toast(problem);
    else Object.assign(document.createElement('a'), { href, download: '' }).click();
  }

  return (
    <a className="button" {...link} href={href} onClick={download}>
      {asking ? <LoaderCircle className="motion-safe:animate-spin" aria-hidden /> : <Download aria-hidden />}
      {children}
    </a>
  );
}
