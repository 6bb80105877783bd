import type { GuestGallery as Gallery } from '@gallery/contract';
import {
  formatEventDate,
  guestText,
  useAllPhotos,
  useGuestSession,
  useMatch,
  usePersonalPhotos,
} from '@gallery/guest-client';
import Download from 'lucide-react-native/icons/download';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Button, confirm, EmptyState, SegmentedControl, toast } from '@/components/ui';
import { saveUrl } from '@/services/save-file';
import { useDownload } from '../hooks/use-download';
import { FindMeSheet } from './find-me-sheet';
import { GalleryBanner } from './gallery-banner';
import { GuestFrame } from './guest-frame';
import { GuestPhotos } from './guest-photos';

const TABS = [
  { value: 'all', label: 'All photos' },
  { value: 'mine', label: 'My photos' },
] as const;

function GlobalGallery({ header }: { header: ReactNode }): ReactElement {
  return <GuestPhotos list={useAllPhotos()} header={header} empty={guestText.empty} />;
}

interface PersonalGalleryProps {
  header: ReactNode;
  name: string;
  /** Absent on a subject's own link. */
  match?: { id: string; forget(): void };
}

function PersonalGallery({ header, name, match }: PersonalGalleryProps): ReactElement {
  const list = usePersonalPhotos(match?.id);
  const { url } = useGuestSession();
  const { download, downloading } = useDownload(saveUrl);
  const { archiveUrl, count, ended } = list;
  if (ended)
    return (
      <EmptyState
        icon={ScanFace}
        title={guestText.ended}
        action={{ label: 'See all photos', onPress: match?.forget }}
      />
    );

  async function forget(): Promise<void> {
    if (await confirm({ title: guestText.forgetTitle, message: guestText.forget, confirmLabel: 'Forget' }))
      match?.forget();
  }

  const actions = (
    <>
      {match && <Button variant="ghost" className="px-2" label="Forget me" onPress={forget} />}
      {archiveUrl && count ? (
        <Button
          variant="secondary"
          icon={Download}
          label="Download all"
          loading={downloading}
          onPress={() => download(url(archiveUrl), `${name}.zip`)}
        />
      ) : null}
    </>
  );
  return <GuestPhotos list={list} header={header} actions={actions} empty={guestText.personalEmpty} />;
}

function WholeGallery({ gallery, banner }: { gallery: Gallery; banner: ReactNode }): ReactElement | null {
  const { matchId, forget } = useMatch();
  const [tab, setTab] = useState<'all' | 'mine'>('mine');
  const [finding, setFinding] = useState(false);
  if (matchId === undefined) return null;

  function showMine(): void {
    setFinding(false);
    setTab('mine');
  }

  const header = (
    <>
      {banner}
      {matchId && <SegmentedControl label="Show" options={TABS} value={tab} onChange={setTab} />}
    </>
  );
  return (
    <>
      {matchId && tab === 'mine' ? (
        <PersonalGallery header={header} name={gallery.name} match={{ id: matchId, forget }} />
      ) : (
        <GlobalGallery header={header} />
      )}
      {gallery.findMe && !matchId && (
        <View className="w-full max-w-md self-center px-5 py-3">
          <Button icon={ScanFace} label="Find Me" onPress={() => setFinding(true)} />
        </View>
      )}
      {finding && <FindMeSheet onFound={showMine} onClose={() => setFinding(false)} />}
    </>
  );
}

export function GuestGallery({ gallery }: { gallery: Gallery }): ReactElement {
  const { url } = useGuestSession();
  const banner = (
    <GalleryBanner
      banner={gallery.banner}
      book={gallery.book}
      resolve={url}
      onOpen={(link) => Linking.openURL(link).catch(toast.error)}
    />
  );
  return (
    <GuestFrame
      title={gallery.name}
      subtitle={`${gallery.personal ? 'Your photos · ' : ''}${formatEventDate(gallery.date)}`}
    >
      {gallery.personal ? (
        <PersonalGallery header={banner} name={gallery.name} />
      ) : (
        <WholeGallery gallery={gallery} banner={banner} />
      )}
    </GuestFrame>
  );
}
