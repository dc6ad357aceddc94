import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { VISIBILITY_LABELS } from '../../../domain/brew/brew';
import type { Visibility } from '../../../services/api/generated';
import { ListRow } from '../../ListRow';
import { Toggle } from '../../Toggle';
import { VISIBILITY_ICONS } from '../VisibilityIcon';
import type { BrewFormControl } from './brewFormControl';

function describeVisibility(visibility: Visibility, savedVisibility?: Visibility): string {
  if (visibility === 'public') {
    return 'Everyone can see the coffee, recipe, rating, flavours and date. Notes and photos stay private.';
  }
  return savedVisibility === 'public'
    ? 'Only you will see this brew. Posts about it will be hidden.'
    : 'Only you can see this brew';
}

interface VisibilityFieldProps {
  control: BrewFormControl;
  initialVisibility: Visibility;
  /** Undefined for a new brew. */
  savedVisibility: Visibility | undefined;
}

export function VisibilityField({
  control,
  initialVisibility,
  savedVisibility,
}: VisibilityFieldProps): ReactElement {
  const { field } = useController({ control, name: 'visibility' });
  const visibility = field.value ?? initialVisibility;
  return (
    <ListRow
      icon={VISIBILITY_ICONS[visibility]}
      iconTone={visibility === 'public' ? 'accent' : 'textMuted'}
      title={VISIBILITY_LABELS[visibility]}
      subtitle={describeVisibility(visibility, savedVisibility)}
      trailing={
        <Toggle
          label="Public"
          value={visibility === 'public'}
          onChange={isPublic => field.onChange(isPublic ? 'public' : 'private')}
        />
      }
    />
  );
}
