import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ImportHeading } from './ImportHeading';

export function ImportSources(): ReactElement {
  return (
    <>
      <ImportHeading
        title="Bring your brews along"
        message="Choose a file and see what's in it before anything is added."
      />
      <ListGroup>
        <ListRow
          icon={FileArchive}
          title="From Beanconqueror"
          subtitle="In its Settings, choose Export. Then pick Beanconqueror.zip here."
        />
        <ListRow
          icon={FileText}
          title="From Peaberry"
          subtitle="Pick the file that Export my data gave you."
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Lock}
          iconTone="success"
          title="The file stays on your phone"
          subtitle="Only bags and brews come over. Photos, locations and settings don't."
        />
      </ListGroup>
    </>
  );
}
