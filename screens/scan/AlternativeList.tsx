import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '../../components/Badge';
import type { LabeledAction } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';

interface AlternativeListProps {
  alternatives: readonly (LabeledAction & { 'aria-label': string })[];
}

/** A row of other readings under a filled name field. */
export function AlternativeList({ alternatives }: AlternativeListProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-my-1"
      contentContainerClassName="items-center gap-2 px-[15px]"
    >
      <Typography variant="label" tone="textMuted">
        Or use
      </Typography>
      {alternatives.map(({ label, ...buttonProps }) => (
        <Touchable key={label} {...buttonProps} className="justify-center">
          <Badge label={label} variant="surface" />
        </Touchable>
      ))}
    </ScrollView>
  );
}
