import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { BrewDisclosure } from '../../components/post/BrewDisclosure';
import { useAccountUpdates } from '../../hooks/account/useAccountUpdates';
import type { Visibility } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';

const OPTIONS = {
  private: { label: 'Private', icon: Lock, description: 'Only you see a brew until you share it' },
  public: { label: 'Public', icon: Globe, description: 'Every new brew appears on your profile' },
};

interface DefaultVisibilityRowProps {
  visibility: Visibility;
}

export function DefaultVisibilityRow({ visibility }: DefaultVisibilityRowProps): ReactElement {
  const { updateUser } = useAccountUpdates();
  const { isRunning, runAction } = useOnlineAction();
  const [openSheet, setOpenSheet] = useState<'options' | 'confirmation' | null>(null);

  function saveVisibility(defaultVisibility: Visibility): void {
    runAction(() => updateUser({ defaultVisibility }));
  }

  function selectVisibility(selectedVisibility: Visibility): void {
    if (selectedVisibility === visibility) {
      return;
    }
    if (selectedVisibility === 'public') {
      setOpenSheet('confirmation');
    } else {
      saveVisibility(selectedVisibility);
    }
  }

  return (
    <>
      <ListRow
        icon={OPTIONS[visibility].icon}
        title="New brews are"
        value={OPTIONS[visibility].label}
        loading={isRunning}
        onPress={() => setOpenSheet('options')}
      />
      <ActionSheet
        visible={openSheet === 'options'}
        title="Who sees new brews?"
        onClose={() => setOpenSheet(null)}
        actions={(['private', 'public'] as const).map(option => ({
          ...OPTIONS[option],
          selected: option === visibility,
          onPress: () => selectVisibility(option),
        }))}
      />
      <ConfirmationSheet
        visible={openSheet === 'confirmation'}
        title="Make new brews public?"
        message="Every brew you log from now on, Quick Logs too, will appear on your profile. Brews you already logged don't change."
        confirmLabel="Make new brews public"
        cancelLabel="Keep them private"
        onConfirm={() => saveVisibility('public')}
        onClose={() => setOpenSheet(null)}
      >
        <BrewDisclosure />
      </ConfirmationSheet>
    </>
  );
}
