import { clsx } from 'clsx';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { clampToRange } from '../../domain/limits';
import type { QuickLogPage, QuickLogTemplate } from '../../domain/logbook/quickLog';
import { SCREEN_GUTTER } from '../../theme/layout';
import { Touchable } from '../Touchable';
import { QuickLogCard } from './QuickLogCard';

const CARD_GAP = 8;

interface QuickLogPagerProps {
  pages: readonly QuickLogPage[];
  today: Date;
  onLog: (template: QuickLogTemplate) => void;
  onScan: () => void;
  /** Shown opposite the page indicator. */
  trailing: ReactNode;
}

export function QuickLogPager({
  pages,
  today,
  onLog,
  onScan,
  trailing,
}: QuickLogPagerProps): ReactElement {
  const cardWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const pageWidth = cardWidth + CARD_GAP;
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = clampToRange(scrolledIndex, { min: 0, max: pages.length - 1 });

  function showNextPage(): void {
    const nextIndex = (pageIndex + 1) % pages.length;
    setScrolledIndex(nextIndex);
    scrollViewRef.current?.scrollTo({ x: nextIndex * pageWidth, animated: false });
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        decelerationRate="fast"
        disableIntervalMomentum
        snapToInterval={pageWidth}
        scrollEventThrottle={16}
        onScroll={event =>
          setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
        className="-mx-gutter"
        contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: SCREEN_GUTTER }}
      >
        {pages.map((page, index) => (
          <View key={page.key} aria-hidden={index !== pageIndex} style={{ width: cardWidth }}>
            <QuickLogCard
              page={page}
              overline={index === 0 ? 'Last brew' : 'Recent brew'}
              today={today}
              onLog={() => onLog(page.template)}
              onScan={onScan}
            />
          </View>
        ))}
      </ScrollView>
      <View className="flex-row justify-end">
        {pages.length > 1 && (
          <Touchable
            aria-label={`Next recent brew, showing ${pageIndex + 1} of ${pages.length}`}
            onPress={showNextPage}
            className="mr-auto flex-row items-center gap-1.5 px-1.5"
          >
            {pages.map((page, index) => (
              <View
                key={page.key}
                className={clsx(
                  'h-1.5 rounded-full',
                  index === pageIndex ? 'w-[18px] bg-text' : 'w-1.5 bg-text/30',
                )}
              />
            ))}
          </Touchable>
        )}
        {trailing}
      </View>
    </View>
  );
}
