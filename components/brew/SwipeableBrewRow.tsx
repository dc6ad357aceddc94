import { clsx } from 'clsx';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { BagRecord, BrewRecord } from '../../domain/records';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { BrewRow } from './BrewRow';
import { BREW_MENU_ACTIONS, type BrewRowActionName } from './brewRowActions';

const ACCESSIBILITY_ACTIONS = BREW_MENU_ACTIONS.map(({ name, label }) => ({ name, label }));

interface SwipeableBrewRowProps {
  brew: BrewRecord;
  bag: BagRecord;
  /** Must be referentially stable, or every row renders on each change to the list. */
  onAction: (name: BrewRowActionName, brew: BrewRecord) => void;
}

export const SwipeableBrewRow = memo(function SwipeableBrewRow({
  brew,
  bag,
  onAction,
}: SwipeableBrewRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles rows, and the next brew must not inherit an open one.
  useEffect(() => swipeableRef.current?.reset(), [brew.id]);

  function runAction(name: BrewRowActionName): void {
    swipeableRef.current?.close();
    onAction(name, brew);
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = BREW_MENU_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      runAction(action.name);
    }
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden className="flex-row gap-1.5 py-2 pl-3 pr-px">
        {BREW_MENU_ACTIONS.map(({ name, label, icon, destructive }) => (
          <Touchable
            key={name}
            tabIndex={-1}
            onPress={() => runAction(name)}
            className={clsx(
              'min-w-16 items-center justify-center gap-1 rounded-field px-2',
              destructive ? 'bg-accent' : 'bg-surface-muted',
            )}
          >
            <Icon icon={icon} size={18} tone={destructive ? 'onAccent' : 'text'} />
            <Typography variant="labelStrong" tone={destructive ? 'onAccent' : 'text'}>
              {label}
            </Typography>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
    >
      <View testID="brew-row" className="bg-background">
        <BrewRow
          brew={brew}
          coffee={bag}
          onPress={() => runAction('open')}
          onRate={() => runAction('rate')}
          pressableProps={{
            accessibilityActions: ACCESSIBILITY_ACTIONS,
            onAccessibilityAction: runAccessibilityAction,
            onLongPress: () => runAction('showMenu'),
          }}
        />
      </View>
    </ReanimatedSwipeable>
  );
});
