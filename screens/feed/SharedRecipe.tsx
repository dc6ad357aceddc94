import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { BrewStats } from '../../components/brew/BrewStats';
import { TagChips } from '../../components/brew/TagChips';
import { Button } from '../../components/Button';
import type { PublicBrew } from '../../services/api/generated';

interface SharedRecipeProps {
  brew: PublicBrew;
  onTry: () => void;
}

export function SharedRecipe({ brew, onTry }: SharedRecipeProps): ReactElement {
  return (
    <>
      <BrewStats brew={brew} />
      <TagChips tags={brew.tags} />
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
