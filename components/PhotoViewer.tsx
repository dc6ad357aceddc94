import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkScope } from './DarkScope';
import { NavigationBar } from './NavigationBar';

const MAX_ZOOM_SCALE = 5;

interface PhotoViewerProps {
  source: ImageSource | null;
  label: string;
  onClose: () => void;
}

/** Shows a photo full screen while mounted. A pinch zooms around its focal point until released. */
export function PhotoViewer({ source, label, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const pinchGesture = Gesture.Pinch()
    .onStart(event => origin.set([event.focalX, event.focalY, 0]))
    .onUpdate(event => scale.set(Math.min(Math.max(event.scale, 1), MAX_ZOOM_SCALE)))
    .onEnd(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <DarkScope className="flex-1 bg-black">
          <GestureDetector gesture={pinchGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                <Image
                  source={source}
                  accessible
                  alt={label}
                  contentFit="contain"
                  style={StyleSheet.absoluteFill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          <View style={{ paddingTop: insets.top }}>
            <NavigationBar onClose={onClose} />
          </View>
        </DarkScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
