import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import type { ImportWarning } from '../../domain/import/importPlan';
import type { AdjustmentKind } from '../../domain/import/types';
import { formatDate } from '../../domain/values/dates';
import { formatInteger } from '../../domain/values/numbers';
import { formatCount, joinDetails } from '../../domain/values/text';

const MAX_LISTED_WARNINGS = 50;

const TEXTS: Record<AdjustmentKind, { noun: string; outcome: string; reason: string }> = {
  movedToNotes: { noun: 'value', outcome: 'moved to notes', reason: "Outside Peaberry's ranges" },
  fahrenheit: { noun: 'temperature', outcome: 'read as °F', reason: 'Too hot to be Celsius' },
  shortened: { noun: 'text', outcome: 'shortened', reason: 'Longer than Peaberry allows' },
  omitted: { noun: 'bag detail', outcome: 'left out', reason: "Outside Peaberry's ranges" },
  filledIn: { noun: 'gap', outcome: 'filled in', reason: 'Missing from the file' },
};

interface ImportWarningRowProps {
  kind: AdjustmentKind;
  /** The warnings of `kind`. */
  warnings: readonly ImportWarning[];
}

export function ImportWarningRow({ kind, warnings }: ImportWarningRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { noun, outcome, reason } = TEXTS[kind];
  const title = `${formatCount(warnings.length, noun)} ${outcome}`;
  const unlistedCount = warnings.length - MAX_LISTED_WARNINGS;
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        icon={CircleAlert}
        iconTone="warning"
        title={title}
        subtitle={reason}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet visible={isSheetVisible} title={title} onClose={closeSheet}>
        <ListGroup>
          {warnings
            .slice(0, MAX_LISTED_WARNINGS)
            .map(({ description, beanName, brewedAt }, index) => (
              <ListRow
                key={index}
                title={description}
                subtitle={joinDetails([beanName, brewedAt && formatDate(brewedAt)])}
              />
            ))}
        </ListGroup>
        {unlistedCount > 0 && (
          <Typography tone="textMuted">{`And ${formatInteger(unlistedCount)} more`}</Typography>
        )}
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}
