import { NEUTRAL_EDIT, sameEdit, skippedMessage } from '@gallery/contract';
import { useLocalSearchParams } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import History from 'lucide-react-native/icons/history';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { cn, IconButton, Notice, OfflineState, QueryState, toast } from '@/components/ui';
import { useMainFaceCentre } from '@/features/culling/hooks/use-verdict';
import { useIsWide } from '@/hooks/use-is-wide';
import { useOnline } from '@/services/connectivity';
import { useDraft, type Draft } from '../hooks/use-draft';
import { useVersions, type EditedPhoto, type Versions } from '../hooks/use-edits';
import { usePreview } from '../hooks/use-preview';
import { ControlsPanel } from './controls-panel';
import { EditControls } from './edit-controls';
import { EditPicture } from './edit-picture';
import { PresetChips } from './preset-chips';
import { PresetNameSheet } from './preset-name-sheet';
import { SaveButton } from './save-button';
import { VersionsSheet } from './versions-sheet';

function Workspace({ photo, versions, draft }: { photo: EditedPhoto; versions: Versions; draft: Draft }): ReactElement {
  const isWide = useIsWide();
  const [fullSize, setFullSize] = useState(false);
  const preview = usePreview(photo.photoId, draft.params, { fullSize });
  const zoomOn = useMainFaceCentre(photo.eventId, photo.photoId);
  const { notes = [], skipped = [] } = preview.data ?? {};
  const remarks = [...notes, ...(skipped.length > 0 ? [skippedMessage(skipped)] : [])];
  return (
    <View className={cn('flex-1 gap-3', isWide && 'flex-row gap-5 pl-5')}>
      <View className={cn('flex-1 gap-2', isWide && 'pb-5')}>
        <EditPicture
          photoId={photo.photoId}
          preview={preview}
          fullSize={fullSize}
          onFullSize={setFullSize}
          zoomOn={zoomOn}
        />
        {remarks.length > 0 && <Notice className={cn(!isWide && 'mx-5')} tone="warning" message={remarks.join(' ')} />}
      </View>
      <ControlsPanel footer={<SaveButton photo={photo} versions={versions} draft={draft} />}>
        <PresetChips params={draft.params} onChoose={draft.change} />
        <EditControls params={draft.params} onChange={draft.change} />
      </ControlsPanel>
    </View>
  );
}

function Editor({ photo }: { photo: EditedPhoto }): ReactElement {
  const online = useOnline();
  const versions = useVersions(photo);
  const draft = useDraft(versions.data);
  const [sheet, setSheet] = useState<'versions' | 'preset' | null>(null);
  const close = (): void => setSheet(null);
  const isNeutral = sameEdit(draft.params, NEUTRAL_EDIT);

  function onReverted(name: string): void {
    draft.change(null);
    close();
    toast.success(`${name} is now shown`);
  }

  const actions = online && versions.data && (
    <>
      <IconButton label="Reset sliders" icon={Undo} disabled={isNeutral} onPress={() => draft.change(NEUTRAL_EDIT)} />
      <IconButton label="Save as preset" icon={BookmarkPlus} disabled={isNeutral} onPress={() => setSheet('preset')} />
      <IconButton label="Versions" icon={History} onPress={() => setSheet('versions')} />
    </>
  );

  return (
    <Screen title="Editor" subtitle={versions.data?.cameraFileName} actions={actions} scroll={false} wide>
      {online ? (
        <QueryState query={versions}>{(data) => <Workspace photo={photo} versions={data} draft={draft} />}</QueryState>
      ) : (
        <OfflineState message="Editing needs your server. Your sliders stay as they are." />
      )}
      {sheet === 'versions' && versions.data && (
        <VersionsSheet
          photo={photo}
          versions={versions.data}
          isChanged={draft.isChanged}
          onReverted={onReverted}
          onClose={close}
        />
      )}
      {sheet === 'preset' && <PresetNameSheet params={draft.params} onClose={close} />}
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  const { eventId, photoId } = useLocalSearchParams<{ eventId: string; photoId: string }>();
  return <Editor key={photoId} photo={{ eventId, photoId }} />;
}
