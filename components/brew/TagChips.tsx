import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

interface TagChipsProps {
  tags: readonly string[];
}

export function TagChips({ tags }: TagChipsProps): ReactElement | null {
  if (tags.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {tags.map(tag => (
        <Chip key={tag} label={tag} />
      ))}
    </ChipGroup>
  );
}
