import { createVisit, guestText, useDoor, useGallery, VisitProvider } from '@gallery/guest-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { serverField } from '@/features/auth/server-field';
import { CAN_CHOOSE_SERVER, serverUrl } from '@/services/server-address';
import { GalleryEntry } from './gallery-entry';
import { GuestFrame, Waiting } from './guest-frame';
import { GuestGallery } from './guest-gallery';

function Closed(): ReactElement {
  return (
    <GuestFrame title="Gallery">
      <EmptyState icon={Link2Off} title={guestText.closedTitle} message={guestText.closed} />
    </GuestFrame>
  );
}

function Inside(): ReactElement {
  const { data, error, refetch } = useGallery();
  if (data) return <GuestGallery gallery={data} />;
  return (
    <GuestFrame title="Gallery">
      <Waiting error={error} retry={refetch} />
    </GuestFrame>
  );
}

function Door(): ReactElement {
  const { data: door, error, refetch } = useDoor();
  if (door?.state === 'open') return <Inside />;
  if (door?.state === 'locked') return <GalleryEntry entry={door.entry} />;
  if (door?.state === 'closed') return <Closed />;
  return (
    <GuestFrame title="Gallery">
      <Waiting error={error} retry={refetch} />
    </GuestFrame>
  );
}

/** Opened by `tetheredgallery://g/SLUG?server=ORIGIN`. It needs no account, and never sends one's token. */
export function GuestScreen(): ReactElement {
  const { slug, server } = useLocalSearchParams<{ slug: string; server?: string }>();
  const baseUrl = CAN_CHOOSE_SERVER && server ? (serverField.safeParse(server).data ?? '') : serverUrl();
  const visit = useMemo(() => createVisit({ slug, baseUrl, storage: () => AsyncStorage }), [slug, baseUrl]);
  if (!baseUrl) return <Closed />;
  return (
    <VisitProvider key={`${baseUrl} ${slug}`} visit={visit}>
      <Door />
    </VisitProvider>
  );
}
