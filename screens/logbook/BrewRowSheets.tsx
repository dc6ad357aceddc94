import type { ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { BREW_MENU_ACTIONS, type BrewRowActionName } from '../../components/brew/brewRowActions';
import { DeleteBrewSheet } from '../../components/brew/DeleteBrewSheet';
import { RateBrewSheet } from '../../components/brew/RateBrewSheet';
import type { BrewRecord } from '../../domain/records';
import { useBrewActions } from '../../hooks/brew/useBrewActions';
import { useBrewDetail } from '../../hooks/brew/useBrewDetail';

interface BrewRowSheetsProps {
  brewId: string;
  /** Selects the visible sheet. */
  action: BrewRowActionName | null;
  onAction: (name: BrewRowActionName, brew: BrewRecord) => void;
  onClose: () => void;
}

/** The sheets that a row opens. All rows share one instance. */
export function BrewRowSheets({
  brewId,
  action,
  onAction,
  onClose,
}: BrewRowSheetsProps): ReactElement | null {
  const detail = useBrewDetail(brewId);
  const { rateBrew, deleteBrew } = useBrewActions();
  if (detail === null) {
    return null;
  }
  const { brew, bag } = detail;
  return (
    <>
      <ActionSheet
        visible={action === 'showMenu'}
        title={bag.beanName}
        actions={BREW_MENU_ACTIONS.map(({ name, ...menuAction }) => ({
          ...menuAction,
          onPress: () => onAction(name, brew),
        }))}
        onClose={onClose}
      />
      <RateBrewSheet
        visible={action === 'rate'}
        brew={brew}
        coffee={bag}
        onRate={rating => rateBrew(brewId, rating)}
        onClose={onClose}
      />
      <DeleteBrewSheet
        visible={action === 'delete'}
        onConfirm={() => deleteBrew(brewId)}
        onClose={onClose}
      />
    </>
  );
}
