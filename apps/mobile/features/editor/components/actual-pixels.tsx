import { useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

export interface Spot {
  x: number;
  y: number;
}

interface ActualPixelsProps {
  /** Of the picture, in its own pixels. Null fits it to the window. */
  size: { width: number; height: number } | null;
  /** What lies in the middle at first, from 0 to 1 across the picture. */
  start: Spot;
  hold: LongPressGesture;
  children: ReactNode;
}

const between = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** A window onto its children, at one of the picture's pixels to one of the screen's. Dragging moves it. */
export function ActualPixels({ size, start, hold, children }: ActualPixelsProps): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [moved, setMoved] = useState<Spot | null>(null);
  const [width, height] = [(size?.width ?? 1) / PixelRatio.get(), (size?.height ?? 1) / PixelRatio.get()];
  const reach = { x: Math.min(frame.width / width / 2, 0.5), y: Math.min(frame.height / height / 2, 0.5) };
  const inside = ({ x, y }: Spot): Spot => ({
    x: between(x, reach.x, 1 - reach.x),
    y: between(y, reach.y, 1 - reach.y),
  });
  const centre = inside(moved ?? start);
  const [left, top] = [
    Math.round(frame.width / 2 - centre.x * width),
    Math.round(frame.height / 2 - centre.y * height),
  ];

  const drag = Gesture.Pan()
    .enabled(size !== null)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setMoved((last) => {
        const { x, y } = inside(last ?? start);
        return { x: x - changeX / width, y: y - changeY / height };
      }),
    );

  return (
    <GestureDetector gesture={Gesture.Race(drag, hold)}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <View style={size ? { position: 'absolute', left, top, width, height } : { flex: 1 }}>{children}</View>
      </View>
    </GestureDetector>
  );
}
