import { isLoopback } from '@gallery/contract/loopback';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import { useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button, IconButton } from './button';
import { Card } from './card';
import { Notice } from './notice';
import { Text } from './text';
import { toast } from './toast';
import { copyText } from '@/services/clipboard';
import { saveFile, shareLink } from '@/services/save-file';

const QR_SIZE = 216;
/** Scanners need about four modules of white around the code. */
const QR_QUIET_ZONE = 26;
/** Large enough to print. A phone saves at its own screen's density. */
const SAVED_SIZE = Platform.select({ web: { width: 1200, height: 1200 } });

/** A link with its QR code. `name` is what the saved picture is called. */
export function LinkCard({ url, name }: { url: string; name: string }): ReactElement {
  const code = useRef<Svg | null>(null);

  const copy = (): Promise<void> => copyText(url).then(() => toast.success('Link copied'), toast.error);
  const send = (): Promise<void> =>
    shareLink(url).then((how) => (how === 'copied' ? toast.success('Link copied') : undefined), toast.error);
  const save = (): void =>
    code.current?.toDataURL((base64) => {
      const png = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      saveFile(png, `${name} QR code.png`, 'image/png').catch(toast.error);
    }, SAVED_SIZE);

  return (
    <>
      <Card>
        <View accessible role="img" aria-label="QR code of the link" className="self-center overflow-hidden rounded-xl">
          <QRCode value={url} size={QR_SIZE} quietZone={QR_QUIET_ZONE} getRef={(svg) => (code.current = svg)} />
        </View>
        <Text selectable variant="caption" testID="share-url" className="text-center">
          {url}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button className="grow px-3" variant="secondary" icon={Copy} label="Copy link" onPress={copy} />
          <Button className="grow px-3" variant="secondary" icon={Download} label="Save QR" onPress={save} />
          <IconButton variant="secondary" icon={Send} label="Send link" onPress={send} />
        </View>
      </Card>
      {isLoopback(new URL(url).hostname) && (
        <Notice
          tone="warning"
          message="This link and its QR code work only on the server's own computer. For guests' phones, start the server with HOST=0.0.0.0 or set PUBLIC_URL."
        />
      )}
    </>
  );
}
