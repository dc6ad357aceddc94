import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';

/** The back buttons dispatch GO_BACK and the swipe gesture POP. Saving leaves by other actions. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardScanSheetProps {
  onDiscard: () => void;
}

/** While mounted, asks before the user goes back from the screen. */
export function DiscardScanSheet({ onDiscard }: DiscardScanSheetProps): ReactElement {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const backActionRef = useRef<NavigationAction>(null);

  usePreventRemove(true, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
      return;
    }
    backActionRef.current = action;
    Keyboard.dismiss();
    setIsVisible(true);
  });

  function discardScan(): void {
    onDiscard();
    if (backActionRef.current !== null) {
      navigation.dispatch(backActionRef.current);
    }
  }

  return (
    <ConfirmationSheet
      visible={isVisible}
      title="Discard this scan?"
      message="The photo and its details haven't been saved yet."
      confirmLabel="Discard scan"
      cancelLabel="Keep it"
      onConfirm={discardScan}
      onClose={() => setIsVisible(false)}
    />
  );
}
