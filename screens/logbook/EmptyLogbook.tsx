import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { CoffeePickerSheet } from '../../components/brew/CoffeePickerSheet';
import { Button } from '../../components/Button';
import { BagFan } from '../../components/coffee/BagFan';
import { EmptyView } from '../../components/EmptyView';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useRecentBags } from '../../hooks/bag/useRecentBags';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';
import { RestoringLogbook } from './RestoringLogbook';
import { SyncNotice } from './SyncNotice';

/** The Logbook tab while this device holds no brews. */
export function EmptyLogbook(): ReactElement {
  const navigation = useNavigation();
  const { isRestored } = useSyncStatus();
  const bags = useRecentBags();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  if (!isRestored) {
    return <RestoringLogbook />;
  }
  return (
    <Screen header={<LargeTitle title="Logbook" />}>
      <SyncNotice />
      <EmptyView
        illustration={<BagFan hasBackdrop />}
        title="No brews yet"
        message="Point your camera at a bag and we'll fill in the details. You choose which brews to share."
      >
        <Button label="Scan" icon={ScanLine} onPress={() => navigation.navigate('Scan')} />
        <Button
          label="Quick Log"
          icon={Zap}
          variant="secondary"
          onPress={() => setIsPickerVisible(true)}
        />
        {bags.length > 0 ? (
          <TextButton label="My bags" onPress={() => navigation.navigate('MyBags')} />
        ) : (
          <TextButton
            label="Import from another app"
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </EmptyView>
      <CoffeePickerSheet
        visible={isPickerVisible}
        bags={bags}
        onSelect={bag => navigation.navigate('BrewForm', { bagId: bag.id })}
        onScan={() => navigation.navigate('Scan')}
        onEnterManually={() => navigation.navigate('CoffeeReview')}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
