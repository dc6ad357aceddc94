import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkScope } from '../../components/DarkScope';
import { Scrim } from '../../components/Scrim';

const SCRIM_OPACITY = 0.8;
const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-card border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-card border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-card border-b-[3px] border-r-[3px]',
];

interface ScanLayoutProps {
  /** Fills the screen behind everything else. */
  background: ReactNode;
  navigationBar: ReactNode;
  frameContent?: ReactNode;
  /** The status text and controls under the frame. */
  children: ReactNode;
}

export function ScanLayout({
  background,
  navigationBar,
  frameContent,
  children,
}: ScanLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <DarkScope className="flex-1 bg-background">
      {isFocused && <StatusBar barStyle="light-content" />}
      {background}
      <View style={{ paddingTop: insets.top }}>
        <Scrim transparentEdge="bottom" opacity={SCRIM_OPACITY} className="-bottom-8 top-0" />
        {navigationBar}
      </View>
      <View className="z-10 mx-10 mt-8 flex-1">
        {frameContent}
        {CORNER_CLASS_NAMES.map(className => (
          <View key={className} className={`absolute h-11 w-11 border-white ${className}`} />
        ))}
      </View>
      <View style={{ paddingBottom: insets.bottom }}>
        <Scrim transparentEdge="top" opacity={SCRIM_OPACITY} className="-top-6 bottom-0" />
        <View className="min-h-56 justify-between gap-3 px-gutter pb-5 pt-4">{children}</View>
      </View>
    </DarkScope>
  );
}
