import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BagRecord } from '../../domain/records';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { useDeferredAction } from '../useDeferredAction';
import { CoffeePickerList } from './CoffeePickerList';

interface CoffeePickerSheetProps {
  visible: boolean;
  title?: string;
  /** In display order. Open bags are listed before finished ones. */
  bags: readonly BagRecord[];
  selectedBagId?: string | null;
  onSelect: (bag: BagRecord) => void;
  onScan?: () => void;
  onEnterManually?: () => void;
  onClose: () => void;
}

/** Any choice closes the sheet. Its callback runs once the sheet is hidden. */
export function CoffeePickerSheet({
  visible,
  title = 'Choose a coffee',
  bags,
  selectedBagId,
  onSelect,
  onScan,
  onEnterManually,
  onClose,
}: CoffeePickerSheetProps): ReactElement {
  const { closeWithAction, runDeferredAction } = useDeferredAction(onClose);
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} onHidden={runDeferredAction}>
      <CoffeePickerList
        bags={bags}
        selectedBagId={selectedBagId}
        onSelect={bag => closeWithAction(() => onSelect(bag))}
      >
        {(onScan ?? onEnterManually) && (
          <View className="flex-row flex-wrap gap-2">
            {onScan && (
              <Button
                label="Scan a bag"
                icon={ScanLine}
                variant={bags.length === 0 ? 'primary' : 'secondary'}
                size="medium"
                onPress={() => closeWithAction(onScan)}
                className="grow"
              />
            )}
            {onEnterManually && (
              <Button
                label="Type it in"
                icon={Keyboard}
                variant="secondary"
                size="medium"
                onPress={() => closeWithAction(onEnterManually)}
                className="grow"
              />
            )}
          </View>
        )}
      </CoffeePickerList>
    </BottomSheet>
  );
}
