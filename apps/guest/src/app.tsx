import { guestText, useDoor, useGallery } from '@gallery/guest-client';
import { Link2Off } from 'lucide-react';
import type { ReactElement } from 'react';
import { Notice, Waiting } from './components/notice';
import { Toasts } from './components/toast';
import { Entry } from './screens/entry';
import { Gallery } from './screens/gallery';

function Inside(): ReactElement {
  const { data, error, refetch } = useGallery();
  return data ? <Gallery gallery={data} /> : <Waiting error={error} retry={refetch} />;
}

export function App(): ReactElement {
  const { data: door, error, refetch } = useDoor();
  return (
    <main className="flex min-h-dvh flex-col">
      {!door && <Waiting error={error} retry={refetch} />}
      {door?.state === 'closed' && <Notice icon={Link2Off} heading={guestText.closedTitle} text={guestText.closed} />}
      {door?.state === 'locked' && <Entry entry={door.entry} />}
      {door?.state === 'open' && <Inside />}
      <Toasts />
    </main>
  );
}
