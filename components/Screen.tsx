import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER } from '../theme/layout';
import { useToast } from './ToastContext';
import { useBottomInset } from './useListContentStyle';

// Keeps the rest of the focused field, and its error, above the keyboard.
const CARET_CLEARANCE = 56;
// Beyond this offset the content of a hero would show through the status bar.
const HERO_SCROLL_THRESHOLD = 16;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Replaces `header`: it extends under the status bar and scrolls with the content. */
  hero?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll themselves. They then get no padding. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  hero,
  footer,
  scrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { setBottomOffset } = useToast();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);
  const footerHeight = footer ? measuredFooterHeight : 0;

  useFocusEffect(
    useCallback(
      () => setBottomOffset(bottomInset + footerHeight),
      [bottomInset, footerHeight, setBottomOffset],
    ),
  );

  function trackHeroScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsHeroScrolled(nativeEvent.contentOffset.y > HERO_SCROLL_THRESHOLD);
  }

  const footerBar = footer ? (
    <View className="bg-background" style={{ paddingBottom: bottomInset }}>
      <View
        onLayout={event => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        className="gap-2 border-t border-border px-gutter py-3"
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: hero ? 0 : insets.top }}>
      {header}
      {scrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={{ flexGrow: 1 }}
            onScroll={hero ? trackHeroScroll : undefined}
          >
            {hero}
            <View
              className="grow gap-3 px-gutter"
              style={{ paddingBottom: SCREEN_GUTTER + (footer ? 0 : bottomInset) }}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          {hero}
          <View className="flex-1">{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
      {isHeroScrolled && (
        <View className="absolute inset-x-0 top-0 bg-background" style={{ height: insets.top }} />
      )}
    </View>
  );
}
