import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DraftNotice } from '../../components/DraftNotice';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastContext';
import { fillEmptyFields, toBagFormValues } from '../../domain/bag/bagForm';
import type { CoffeeMatch } from '../../domain/bag/coffeeReview';
import { useBag } from '../../hooks/bag/useBag';
import { useBagScans } from '../../hooks/scan/useBagScans';
import { useCoffeeReviewForm } from '../../hooks/scan/useCoffeeReviewForm';
import { useSaveReviewedBag } from '../../hooks/scan/useSaveReviewedBag';
import type { ScreenProps } from '../../navigation/types';
import { useOpenerName } from '../useOpenerName';
import { BagFormFields } from './BagFormFields';
import { CoffeeMatches } from './CoffeeMatches';
import { CoffeeReviewFooter, type ReviewDestination } from './CoffeeReviewFooter';
import { DiscardScanSheet } from './DiscardScanSheet';
import { ScanPhoto } from './ScanPhoto';
import { ScanProblemNotice } from './ScanProblemNotice';
import { ScanSummary } from './ScanSummary';

export function CoffeeReviewScreen({
  navigation,
  route,
}: ScreenProps<'CoffeeReview'>): ReactElement {
  const scans = useBagScans(route.params?.scanId);
  const sourceBag = useBag(route.params?.sourceBagId);
  const { front, back } = scans;
  const barcode = front?.barcode ?? back?.barcode ?? route.params?.barcode ?? null;
  const scanResults = [front, back].flatMap(scan => (scan?.result?.hasText ? [scan.result] : []));
  const { form, isDraftRestored, discardDraft, clearDraft } = useCoffeeReviewForm(scans, sourceBag);
  const saveBag = useSaveReviewedBag(front, barcode, sourceBag);
  const { showToast } = useToast();
  const openerName = useOpenerName();
  const openForm = openerName === 'BrewForm' || openerName === 'Compose' ? openerName : null;

  function showSavedBag(destination: ReviewDestination, bagId: string): void {
    if (destination === 'Compose') {
      navigation.popTo('Compose', { addedBagId: bagId }, { merge: true });
    } else if (destination === openerName) {
      navigation.popTo(destination, { bagId });
    } else {
      navigation.replace(destination, { bagId });
    }
  }

  function submitForm(destination: ReviewDestination): void {
    void form.handleSubmit(async details => {
      try {
        const bagId = await saveBag(details);
        clearDraft();
        showSavedBag(destination, bagId);
      } catch {
        showToast({ variant: 'error', message: "We couldn't save the photo. Is your phone full?" });
      }
    })();
  }

  function submitMatch(match: CoffeeMatch): void {
    const names = { roasterName: match.roasterName, beanName: match.beanName };
    form.reset(fillEmptyFields({ ...form.getValues(), ...names }, toBagFormValues(match)));
    submitForm(openForm ?? 'BrewForm');
  }

  const retakePhoto = (): void => navigation.navigate('Scan');
  // Matches that appear while the user types the names must not move those fields.
  const areNamesScanned = Boolean(front?.result?.roaster && front.result.beanName);
  const matches = sourceBag === undefined && (
    <CoffeeMatches control={form.control} barcode={barcode} onSelect={submitMatch} />
  );

  return (
    <Screen
      header={
        <NavigationBar title={front ? 'Check the details' : 'New bag'} onBack={navigation.goBack} />
      }
      footer={
        <CoffeeReviewFooter
          openForm={openForm}
          isSaving={form.formState.isSubmitting}
          onSave={submitForm}
        />
      }
    >
      {isDraftRestored && front === null && <DraftNotice onDiscard={discardDraft} />}
      {front && !areNamesScanned && <ScanPhoto photoUri={front.photoUri} onRetake={retakePhoto} />}
      {front && areNamesScanned && (
        <ScanSummary
          control={form.control}
          photoUri={front.photoUri}
          scanResults={scanResults}
          onRetake={retakePhoto}
        />
      )}
      {front && <ScanProblemNotice side="front" scan={front} />}
      {areNamesScanned && matches}
      <BagFormFields
        control={form.control}
        scanResults={scanResults}
        belowNames={!areNamesScanned && matches}
      />
      {back && <ScanProblemNotice side="back" scan={back} />}
      {scanResults.length > 0 && (
        <Button
          label="Scan the back"
          variant="secondary"
          size="medium"
          icon={ScanText}
          onPress={() => navigation.navigate('Scan', { side: 'back' })}
        />
      )}
      {front && <DiscardScanSheet onDiscard={clearDraft} />}
    </Screen>
  );
}
