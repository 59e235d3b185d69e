import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePictureUri } from './usePictureUri';
import { MOST_ZOOM, ZoomBar } from './ZoomBar';

const FILL = { flex: 1 };
// Android ends an app that draws a whole 50-megapixel photo, and old phones draw no longer side.
const MOST_PIXELS = 4096;

/** A picture is decoded for its frame. So the frame is `times` too large, and drawn scaled down. */
function enlarged(times) {
  const edge = `${(1 - times) * 50}%`;
  return { position: 'absolute', top: edge, right: edge, bottom: edge, left: edge };
}

/** Keeps an enlarged picture from being dragged out of sight. */
function within(offset, side, scale) {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

export function PictureView({ file }) {
  const uri = usePictureUri(file.bytes, file.mime);
  const { width, height, scale: density } = useWindowDimensions();
  const times = Math.min(MOST_ZOOM, MOST_PIXELS / density / Math.max(width, height));
  const [zoom, setZoom] = useState(1);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  useEffect(() => scale.set(zoom), [scale, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => scheduleOnRN(setZoom, scale.get()));
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(within(x.get() + changeX, width, scale.get()));
    y.set(within(y.get() + changeY, height, scale.get()));
  });
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width, scale.get()) },
      { translateY: within(y.get(), height, scale.get()) },
      { scale: scale.get() / times },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
        <View className="flex-1 overflow-hidden bg-on-ink" collapsable={false}>
          <Animated.View style={[enlarged(times), placed]}>
            {uri && (
              <Image
                source={{ uri }}
                accessible
                accessibilityLabel={file.name}
                contentFit="contain"
                cachePolicy="none"
                style={FILL}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomBar zoom={zoom} onZoom={setZoom} />
    </>
  );
}
