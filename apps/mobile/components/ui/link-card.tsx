import { isLoopback } from '@gallery/contract/loopback';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import { useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { Button, IconButton } from './button';
import { Card } from './card';
import { Notice } from './notice';
import { Text } from './text';
import { toast } from './toast';
import { copyText } from '@/services/clipboard';
import { saveFile, shareLink } from '@/services/save-file';

const CARD = { width: 248, height: 310 };
const QR = { size: 212, top: 58 };
/** Scanners need about four modules of white around the code. */
const QR_QUIET_ZONE = 26;
/** A6 at 300 dots an inch, or so. A phone saves at its own screen's density. */
const SAVED_SIZE = Platform.select({ web: { width: 5 * CARD.width, height: 5 * CARD.height } });
const TYPE = {
  x: CARD.width / 2,
  textAnchor: 'middle',
  fontFamily: Platform.select({ web: 'Helvetica, Arial, sans-serif' }),
} as const;
const TITLE = { size: 20, lineLength: 19, top: 44 };

/** Drawn text does not wrap, so a long name is parted at the space nearest its middle, and set smaller. */
function titleLines(name: string): { lines: string[]; size: number } {
  const space = name.length > TITLE.lineLength ? name.indexOf(' ', name.length / 2 - 4) : -1;
  const lines = space < 0 ? [name] : [name.slice(0, space), name.slice(space + 1)];
  const longest = Math.max(TITLE.lineLength, ...lines.map(({ length }) => length));
  return { lines, size: (TITLE.size * TITLE.lineLength) / longest };
}

interface LinkCardProps {
  url: string;
  name: string;
  instruction?: string;
}

/** A link with its QR code, on the card that is saved for printing. */
export function LinkCard({
  url,
  name,
  instruction = 'Scan with your phone to see your photos',
}: LinkCardProps): ReactElement {
  const code = useRef<Svg>(null);
  const { lines, size } = titleLines(name);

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
          <Svg ref={code} {...CARD}>
            <Rect {...CARD} fill="white" />
            <G transform={`translate(${(CARD.width - QR.size) / 2} ${QR.top})`}>
              <QRCode value={url} size={QR.size} quietZone={QR_QUIET_ZONE} />
            </G>
            {lines.map((line, at) => (
              <SvgText
                key={at}
                {...TYPE}
                y={TITLE.top + size * 1.2 * (at - (lines.length - 1) / 2)}
                fontSize={size}
                fontWeight="bold"
              >
                {line}
              </SvgText>
            ))}
            <SvgText {...TYPE} y={QR.top + QR.size + 14} fontSize={11.5}>
              {instruction}
            </SvgText>
          </Svg>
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
