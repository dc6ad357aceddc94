import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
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

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Background of the status bar and `header`. Use the color of `hero`. */
  headerColor?: string;
  /** Spans the full width below `header`, and scrolls with the content. */
  hero?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll themselves. They then get no padding. */
  scrollable?: boolean;
  /** Applies only while `scrollable`. */
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

export function Screen({
  header,
  headerColor,
  hero,
  footer,
  scrollable = true,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { setBottomOffset } = useToast();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  useFocusEffect(
    useCallback(
      () => setBottomOffset(bottomInset + footerHeight),
      [bottomInset, footerHeight, setBottomOffset],
    ),
  );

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
    <View className="flex-1 bg-background">
      <View style={{ paddingTop: insets.top, backgroundColor: headerColor }}>{header}</View>
      {scrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={refreshControl}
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
    </View>
  );
}
