import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** Lists which fields of a brew become public and which stay with its owner. */
export function BrewDisclosure(): ReactElement {
  return (
    <ListGroup divided={false}>
      <ListRow
        icon={Globe}
        iconTone="accent"
        title="Everyone will see"
        subtitle="Coffee, recipe, rating, flavours and date"
      />
      <ListRow
        icon={Lock}
        iconTone="success"
        title="Stays private"
        subtitle="Your notes and your logbook photos"
      />
    </ListGroup>
  );
}
