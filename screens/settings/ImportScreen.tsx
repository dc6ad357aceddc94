import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { countPlannedRecords, type ImportPlan } from '../../domain/import/importPlan';
import { formatCount } from '../../domain/values/text';
import { useImport } from '../../hooks/account/useImport';
import type { ScreenProps } from '../../navigation/types';
import { ImportFileChooser } from './ImportFileChooser';
import { ImportHeading } from './ImportHeading';
import { ImportPreview } from './ImportPreview';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportSkeleton } from './ImportSkeleton';
import { ImportSources } from './ImportSources';
import { ImportSyncStatus } from './ImportSyncStatus';
import { ImportTotals } from './ImportTotals';

function getConfirmLabel({ bags, brews }: ImportPlan): string {
  const records =
    brews.length > 0 ? formatCount(brews.length, 'brew') : formatCount(bags.length, 'bag');
  return `Import ${records}`;
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { state, chooseFile, confirmImport } = useImport();
  const header = <NavigationBar title="Import a logbook" onBack={navigation.goBack} />;
  const openLogbook = (): void => navigation.popTo('MainTabs', { screen: 'Logbook' });

  switch (state.step) {
    case 'choosing':
      return (
        <Screen
          header={header}
          footer={
            <ImportFileChooser
              label="Choose a file"
              errorText={state.errorText}
              onChoose={() => void chooseFile()}
            />
          }
        >
          <ImportSources />
        </Screen>
      );
    case 'reading':
      return (
        <Screen header={header}>
          <ImportSkeleton />
        </Screen>
      );
    case 'preview':
      return (
        <Screen
          header={header}
          footer={
            countPlannedRecords(state.plan) > 0 ? (
              <Button
                label={getConfirmLabel(state.plan)}
                onPress={() => void confirmImport(state.plan)}
              />
            ) : (
              <ImportFileChooser label="Choose another file" onChoose={() => void chooseFile()} />
            )
          }
        >
          <ImportPreview plan={state.plan} />
        </Screen>
      );
    case 'importing':
      return (
        <Screen header={header}>
          <ImportHeading title="Bringing them over" bags={state.plan.bags} />
          <ImportTotals plan={state.plan} />
          <ImportProgressCard
            title="Adding to your logbook"
            hint="Keep Peaberry open for a moment."
            progress={state.progress}
          />
        </Screen>
      );
    case 'done':
      return (
        <Screen header={header} footer={<Button label="Open my logbook" onPress={openLogbook} />}>
          <ImportHeading title="Added to your logbook" bags={state.plan.bags} />
          <ImportTotals plan={state.plan} />
          <ImportSyncStatus plan={state.plan} />
        </Screen>
      );
  }
}
