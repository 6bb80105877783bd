import type { GuestGallery as Gallery } from '@gallery/contract';
import {
  doorstepText,
  endedText,
  formatEventDate,
  guestText,
  pendingText,
  useAllPhotos,
  useGuestSession,
  useMatch,
  usePersonalPhotos,
} from '@gallery/guest-client';
import Download from 'lucide-react-native/icons/download';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Button, confirm, EmptyState, Notice, SegmentedControl, Text, toast } from '@/components/ui';
import { saveUrl } from '@/services/save-file';
import { useDownload } from '../hooks/use-download';
import { CoverPicture } from './cover-picture';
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

interface Parts {
  gallery: Gallery;
  banner: ReactElement;
}

interface PersonalGalleryProps extends Parts {
  header?: ReactNode;
  /** Absent on a subject's own link. */
  match?: { id: string; forget(): void };
}

function PersonalGallery({ gallery, banner, header, match }: PersonalGalleryProps): ReactElement {
  const list = usePersonalPhotos(match?.id);
  const { url } = useGuestSession();
  const { download, downloading } = useDownload(saveUrl);
  const { archiveUrl, count, ended } = list;
  if (ended) {
    const action = { label: 'Back to the gallery', onPress: match?.forget };
    return <EmptyState icon={ScanFace} title={endedText(gallery)} action={action} />;
  }

  async function forget(): Promise<void> {
    if (await confirm({ title: guestText.forgetTitle, message: guestText.forget, confirmLabel: 'Forget' }))
      match?.forget();
  }

  const pending = pendingText(list.photos);
  const actions = (
    <>
      {match && <Button variant="ghost" className="px-2" label="Forget me" onPress={forget} />}
      {archiveUrl && count ? (
        <Button
          variant="secondary"
          icon={Download}
          label="Download all"
          loading={downloading}
          onPress={() => download(url(archiveUrl), `${gallery.name}.zip`)}
        />
      ) : null}
      {pending && (
        <Text variant="caption" className="w-full">
          {pending}
        </Text>
      )}
    </>
  );
  return (
    <GuestPhotos large list={list} header={header} actions={actions} footer={banner} empty={guestText.personalEmpty} />
  );
}

function SharedGallery({ gallery, banner }: Parts): ReactElement | null {
  const { matchId, isLooking, forget } = useMatch();
  const { url, params } = useGuestSession();
  const [tab, setTab] = useState<'all' | 'mine'>('mine');
  const [finding, setFinding] = useState(false);
  if (matchId === undefined) return null;

  function showMine(): void {
    setFinding(false);
    setTab('mine');
  }

  const { browse, cover } = gallery;
  const tabs = matchId && browse && <SegmentedControl label="Show" options={TABS} value={tab} onChange={setTab} />;
  const openPage = { label: 'Open', onPress: () => Linking.openURL(url(`/g/${params.slug}`)).catch(toast.error) };

  function content(): ReactElement {
    if (matchId && (tab === 'mine' || !browse)) {
      return <PersonalGallery gallery={gallery} banner={banner} header={tabs} match={{ id: matchId, forget }} />;
    }
    if (!browse)
      return (
        <EmptyState
          icon={gallery.findMe ? ScanFace : LockKeyhole}
          title={isLooking ? guestText.noMatchTitle : doorstepText(gallery)}
        />
      );
    const header = (
      <>
        {tabs || (cover && <CoverPicture {...cover} uri={url(cover.previewUrl)} />)}
        {gallery.client && <Notice message="Open this link in a browser to pick photos." action={openPage} />}
        {banner}
      </>
    );
    return <GlobalGallery header={header} />;
  }

  return (
    <>
      {isLooking && (
        <Notice
          className="mx-5 mb-3"
          icon={ScanFace}
          message={guestText.looking}
          action={{ label: 'Forget me', onPress: forget }}
        />
      )}
      {content()}
      {gallery.findMe && !matchId && (
        <View className="w-full max-w-md self-center px-5 py-3">
          <Button icon={ScanFace} label="Find Me" onPress={() => setFinding(true)} />
        </View>
      )}
      {finding && <FindMeSheet onDone={showMine} onClose={() => setFinding(false)} />}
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
  const Content = gallery.personal ? PersonalGallery : SharedGallery;
  return (
    <GuestFrame
      title={gallery.name}
      subtitle={`${gallery.personal ? 'Your photos · ' : ''}${formatEventDate(gallery.date)}`}
    >
      <Content gallery={gallery} banner={banner} />
    </GuestFrame>
  );
}
