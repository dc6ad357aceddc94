import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Newspaper from 'lucide-react-native/icons/newspaper';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Scrim } from '../components/Scrim';
import { SlidingIndicator } from '../components/SlidingIndicator';
import { tabListProps } from '../components/tabListProps';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { shadows } from '../theme/layout';

const MIN_BOTTOM_MARGIN = 16;

const ROUTE_ICONS: Partial<Record<string, LucideIcon>> = {
  Logbook: NotebookText,
  Feed: Newspaper,
  Discover: Compass,
  Profile: UserRound,
};

/** Floats over the screens, which read its height through useBottomInset. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: { key: string; name: string }, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 px-gutter"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      <Scrim transparentEdge="top" className="-top-5 bottom-0" />
      <View className="rounded-full border border-border bg-surface p-1.5" style={shadows.floating}>
        <View {...tabListProps} className="flex-row">
          <SlidingIndicator selectedIndex={state.index} itemCount={state.routes.length}>
            <View className="flex-1 rounded-full bg-accent" />
          </SlidingIndicator>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const tone = isSelected ? 'onAccent' : 'textMuted';
            const icon = ROUTE_ICONS[route.name];
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectTab(route, isSelected)}
                className="h-[50px] flex-1 items-center justify-center"
              >
                {icon && <Icon icon={icon} tone={tone} />}
                <Typography variant="tab" tone={tone} numberOfLines={1}>
                  {route.name}
                </Typography>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
