import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePictureUri } from './usePictureUri';
import { MOST_ZOOM, ZoomBar } from './ZoomBar';

const FILL = { flex: 1 };

/** Keeps an enlarged picture from being dragged out of sight. */
function within(offset, side, scale) {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

export function PictureView({ file }) {
  const uri = usePictureUri(file.bytes, file.mime);
  const { width, height } = useWindowDimensions();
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
      { scale: scale.get() },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
        <View className="flex-1 overflow-hidden bg-on-ink p-2" collapsable={false}>
          <Animated.View style={[FILL, placed]}>
            {uri && (
              <Image
                source={{ uri }}
                accessible
                accessibilityLabel={file.name}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={zoom === 1}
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
