import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorView } from '../../components/ErrorView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import type { RecordKind } from '../../domain/records';

interface MissingRecordScreenProps {
  kind: RecordKind;
}

export function MissingRecordScreen({ kind }: MissingRecordScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationBar onBack={navigation.goBack} />}>
      <ErrorView kind="unavailable" message={`This ${kind} was deleted from your logbook.`} />
    </Screen>
  );
}
