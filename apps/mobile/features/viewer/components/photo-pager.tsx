import { Zoomable, type ZoomableRef } from '@likashefqet/react-native-image-zoom';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { cn, IconButton } from '@/components/ui';
import { HAS_KEYBOARD, useShortcuts } from '@/hooks/use-shortcuts';

const SLIDE = { duration: 180 };
const SWIPE_STARTS_PX = 12;
/** A swipe turns the page if, carried on for this long, it would pass this share of the width. */
const FLING_SECONDS = 0.2;
const TURN_SHARE = 0.3;
const EDGE_RESISTANCE = 0.3;
const ZOOM = { usual: 3, least: 1.5, max: 8 };
/** Keys turn pages faster than a picture loads, and a desk can afford more of them. */
const STEPS = HAS_KEYBOARD ? [-2, -1, 0, 1, 2, 3] : [-1, 0, 1];

interface Size {
  width: number;
  height: number;
}

/** To where one pixel of the picture is one of the screen. A picture that nearly fits is enlarged all the same. */
function zoomFor(picture: Size | null | undefined, frame: Size): number {
  if (!picture?.width) return ZOOM.usual;
  return Math.max(ZOOM.least, Math.max(picture.width / frame.width, picture.height / frame.height) / PixelRatio.get());
}

interface PageProps {
  place: number;
  position: SharedValue<number>;
  width: number;
  current: boolean;
  children: ReactNode;
}

function Page({ place, position, width, current, children }: PageProps): ReactElement {
  const sliding = useAnimatedStyle(
    () => ({ transform: [{ translateX: (place - position.get()) * width }] }),
    [place, width],
  );
  return (
    <Animated.View aria-hidden={!current} style={[styles.page, sliding]}>
      {children}
    </Animated.View>
  );
}

interface PhotoPagerProps<T extends { id: string }> {
  items: readonly T[];
  index: number;
  onChange: (item: T) => void;
  /** Must fill its parent. */
  renderItem: (item: T, zoomed: boolean) => ReactNode;
  /** In pixels, so that zooming goes to 100%. */
  sizeOf?: (item: T) => Size | null;
  /** The label of the layer that it is shown in, for the arrow keys and Z. */
  dialog: string;
}

/** Swipe and zoom through a list of any length, which may change meanwhile. Only a few pages exist at a time. */
export function PhotoPager<T extends { id: string }>({
  items,
  index,
  onChange,
  renderItem,
  sizeOf,
  dialog,
}: PhotoPagerProps<T>): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // Pages are placed by turns made and not by index, so that a photo added before this one moves nothing.
  const [turns, setTurns] = useState(0);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const zoomable = useRef<ZoomableRef>(null);
  const position = useSharedValue(0);
  const { id } = items[index]!;
  const zoomed = zoomedId === id;
  const zoomOf = (item: T): number => zoomFor(sizeOf?.(item), { width, height });

  /** Only a swipe slides. Frames of a burst are compared by changing them in place. */
  function turn(step: number, isSwipe = false): void {
    const next = step === 0 ? undefined : items[index + step];
    if (!next) return position.set(withTiming(turns, SLIDE));
    if (zoomed) zoomable.current?.reset();
    setZoomedId(null);
    setTurns(turns + step);
    position.set(isSwipe ? withTiming(turns + step, SLIDE) : turns + step);
    onChange(next);
  }

  function toggleZoom(): void {
    zoomable.current?.zoom({ scale: zoomed ? 1 : zoomOf(items[index]!), x: width / 2, y: height / 2 });
    setZoomedId(zoomed ? null : id);
  }

  useShortcuts({ arrowleft: () => turn(-1), arrowright: () => turn(1), z: toggleZoom }, dialog);

  const swipe = Gesture.Pan()
    .enabled(!zoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_STARTS_PX, SWIPE_STARTS_PX])
    .runOnJS(true)
    .onUpdate(({ translationX }) => {
      const give = items[index - Math.sign(translationX)] ? 1 : EDGE_RESISTANCE;
      position.set(turns - (translationX * give) / width);
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = translationX + velocityX * FLING_SECONDS;
      turn(completed && Math.abs(reach) > width * TURN_SHARE ? -Math.sign(reach) : 0, true);
    });

  function page(step: number): ReactNode {
    const item = items[index + step];
    if (!item) return null;
    return (
      <Page key={item.id} place={turns + step} position={position} width={width} current={step === 0}>
        <Zoomable
          ref={step === 0 ? zoomable : null}
          isDoubleTapEnabled
          doubleTapScale={zoomOf(item)}
          maxScale={Math.max(ZOOM.max, 2 * zoomOf(item))}
          onInteractionStart={() => setZoomedId(item.id)}
          onDoubleTap={() => setZoomedId(item.id)}
          onResetAnimationEnd={(finished) => finished && setZoomedId(null)}
        >
          {renderItem(item, zoomedId === item.id)}
        </Zoomable>
      </Page>
    );
  }

  function arrow(step: number): ReactNode {
    if (!HAS_KEYBOARD || !items[index + step]) return null;
    return (
      <IconButton
        label={step < 0 ? 'Previous photo' : 'Next photo'}
        icon={step < 0 ? ChevronLeft : ChevronRight}
        color="white"
        className={cn('absolute rounded-full bg-black/60', step < 0 ? 'left-3' : 'right-3')}
        onPress={() => turn(step)}
      />
    );
  }

  return (
    <View className="flex-1 justify-center overflow-hidden" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {width > 0 && STEPS.map(page)}
        </View>
      </GestureDetector>
      {arrow(-1)}
      {arrow(1)}
      {HAS_KEYBOARD && sizeOf && (
        <IconButton
          label={zoomed ? 'Fit to the window' : 'Zoom to 100%'}
          icon={zoomed ? ZoomOut : ZoomIn}
          color="white"
          className="absolute bottom-3 right-3 rounded-full bg-black/60"
          onPress={toggleZoom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' } });
