import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { BrewStats } from '../../components/brew/BrewStats';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import type { PublicBrew } from '../../services/api/generated';

interface SharedRecipeProps {
  brew: PublicBrew;
  onTry: () => void;
}

export function SharedRecipe({ brew, onTry }: SharedRecipeProps): ReactElement {
  return (
    <>
      <BrewStats brew={brew} />
      {brew.tags.length > 0 && (
        <ChipGroup>
          {brew.tags.map(tag => (
            <Chip key={tag} label={tag} />
          ))}
        </ChipGroup>
      )}
      <Button
        label="Try this recipe"
        icon={CopyPlus}
        variant="secondary"
        size="medium"
        onPress={onTry}
      />
    </>
  );
}
