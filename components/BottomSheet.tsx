import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER } from '../theme/layout';
import { durationsMs } from '../theme/motion';
import { SheetPanel } from './SheetPanel';

interface BottomSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called after the sheet has closed. Until then iOS cannot present another modal or a picker. */
  onHidden?: () => void;
  title?: string;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  onClose,
  onHidden,
  title,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  return (
    <ReactNativeModal
      isVisible={visible}
      onBackButtonPress={onClose}
      // onModalHide runs before iOS has dismissed the native modal. Android has no onDismiss.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationsMs.medium}
      animationOutTiming={durationsMs.medium}
      backdropTransitionOutTiming={durationsMs.medium}
      backdropOpacity={0.6}
      deviceWidth={width}
      deviceHeight={frame.height}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          className="flex-1 bg-black"
        />
      }
      useNativeDriver
      statusBarTranslucent
      style={{ margin: 0, paddingTop: insets.top + SCREEN_GUTTER }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end' }}
      >
        {/* An Android modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={{ flexShrink: 1 }}>
          <SheetPanel title={title} onClose={onClose}>
            {children}
          </SheetPanel>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}
