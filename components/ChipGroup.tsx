import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipGroupProps {
  /** Scrolls horizontally across the screen gutter instead of wrapping. */
  scrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ scrollable = false, children }: ChipGroupProps): ReactElement {
  if (!scrollable) {
    return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
