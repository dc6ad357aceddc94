import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { LabeledAction } from './TextButton';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction extends LabeledAction {
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  /** Set on every action when the sheet selects one of several options. */
  selected?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title?: string;
  /** An action's `onPress` is called after `onClose`, once the sheet is hidden. */
  actions: readonly SheetAction[];
}

export function ActionSheet({ visible, onClose, title, actions }: ActionSheetProps): ReactElement {
  const { closeWithAction, runDeferredAction } = useDeferredAction(onClose);
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} onHidden={runDeferredAction}>
      <ListGroup>
        {actions.map(({ label, description, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            subtitle={description}
            hasChevron={false}
            trailing={rowProps.selected && <Icon icon={Check} tone="accent" />}
            onPress={() => closeWithAction(onPress)}
          />
        ))}
      </ListGroup>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
