import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { isBagOpen } from '../../domain/bag/bag';
import type { BagSummary } from '../../domain/bag/bagInventory';
import { hasPhoto } from '../../domain/records';
import type { ResizedPhoto } from '../../platform/imageResizer';
import { ActionSheet } from '../ActionSheet';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { usePhotoChooser } from '../usePhotoChooser';

interface BagMenuProps {
  summary: BagSummary;
  onFinish: () => void;
  onBuyAgain: () => void;
  onPhotoChosen: (photo: ResizedPhoto) => Promise<void>;
  onRemovePhoto: () => void;
  onDelete: () => void;
}

export function BagMenu({
  summary,
  onFinish,
  onBuyAgain,
  onPhotoChosen,
  onRemovePhoto,
  onDelete,
}: BagMenuProps): ReactElement {
  const { choosePhoto } = usePhotoChooser(onPhotoChosen);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'removePhoto' | 'delete' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  const actions = [
    isBagOpen(summary.bag) && {
      label: 'Finish bag',
      description: 'Its brews stay in your logbook',
      icon: Archive,
      onPress: onFinish,
    },
    {
      label: 'Buy again',
      description: 'Start a new bag of this coffee',
      icon: ShoppingBag,
      onPress: onBuyAgain,
    },
    {
      label: hasPhoto(summary.bag) ? 'Change photo' : 'Add a photo',
      icon: ImagePlus,
      onPress: choosePhoto,
    },
    hasPhoto(summary.bag) && {
      label: 'Remove photo',
      icon: ImageOff,
      onPress: () => setVisibleSheet('removePhoto'),
    },
    summary.brewCount === 0 && {
      label: 'Delete',
      icon: Trash,
      destructive: true,
      onPress: () => setVisibleSheet('delete'),
    },
  ].filter(action => action !== false);

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setVisibleSheet('menu')} />
      <ActionSheet
        visible={visibleSheet === 'menu'}
        title={summary.bag.beanName}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        visible={visibleSheet === 'removePhoto'}
        title="Remove this bag's photo?"
        confirmLabel="Remove"
        cancelLabel="Keep it"
        onConfirm={onRemovePhoto}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        visible={visibleSheet === 'delete'}
        title="Delete this bag?"
        message="Its details and photo will be removed. This can't be undone."
        confirmLabel="Delete bag"
        cancelLabel="Keep it"
        onConfirm={onDelete}
        onClose={closeSheet}
      />
    </>
  );
}
