import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { countPlannedRecords, type ImportPlan } from '../../domain/import/importPlan';
import { formatCount } from '../../domain/values/text';
import { ImportHeading } from './ImportHeading';
import { ImportTotals } from './ImportTotals';
import { ImportWarningRow } from './ImportWarningRow';

interface ImportPreviewProps {
  plan: ImportPlan;
}

export function ImportPreview({ plan }: ImportPreviewProps): ReactElement {
  const { existingBrewCount, deletedBrewCount, skippedBagCount, warnings } = plan;
  const hasNewRecords = countPlannedRecords(plan) > 0;
  const warningKinds = [...new Set(warnings.map(warning => warning.kind))];
  return (
    <>
      <ImportHeading
        title={hasNewRecords ? 'Ready to bring over' : 'Nothing new to import'}
        bags={plan.bags}
      />
      {hasNewRecords && <ImportTotals plan={plan} />}
      <ListGroup divided={false}>
        {hasNewRecords && (
          <ListRow
            icon={Lock}
            iconTone="success"
            title="Everything stays private"
            subtitle="Nothing you already logged is changed"
          />
        )}
        {existingBrewCount > 0 && (
          <ListRow
            icon={CopyCheck}
            iconTone="textMuted"
            title={`${formatCount(existingBrewCount, 'brew')} skipped`}
            subtitle="Already in your logbook"
          />
        )}
        {deletedBrewCount > 0 && (
          <ListRow
            icon={Trash}
            iconTone="textMuted"
            title={`${formatCount(deletedBrewCount, 'deleted brew')} skipped`}
            subtitle="What you deleted stays deleted"
          />
        )}
        {skippedBagCount > 0 && (
          <ListRow
            icon={CopyCheck}
            iconTone="textMuted"
            title={`${formatCount(skippedBagCount, 'bag')} skipped`}
            subtitle="Already in My bags, or deleted"
          />
        )}
        {plan.mayBeIncomplete && (
          <ListRow
            icon={CircleAlert}
            iconTone="warning"
            title="Some brews may be missing"
            subtitle="This looks like part of a backup. Import the original zip to add the rest."
          />
        )}
        {warningKinds.map(kind => (
          <ImportWarningRow
            key={kind}
            kind={kind}
            warnings={warnings.filter(warning => warning.kind === kind)}
          />
        ))}
      </ListGroup>
    </>
  );
}
