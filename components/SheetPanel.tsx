import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Typography } from './Typography';

const CLOSE_DRAG_DISTANCE = 64;

interface SheetPanelProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The visible part of a BottomSheet. Dragging its handle or title down closes it. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) =>
      translationY > CLOSE_DRAG_DISTANCE ? onClose() : dragOffset.set(withTiming(0)),
    );

  return (
    <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
      <View
        onAccessibilityEscape={onClose}
        className="-mx-px shrink rounded-t-sheet border-x border-t border-border bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View className="mb-4 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />
            {title !== undefined && (
              <Typography
                role="heading"
                variant="title"
                numberOfLines={2}
                className="mb-3 px-gutter"
              >
                {title}
              </Typography>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-gutter pb-4"
        >
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}
