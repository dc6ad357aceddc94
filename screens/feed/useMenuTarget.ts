import { useState } from 'react';
import { Keyboard } from 'react-native';

interface MenuTarget<Target> {
  /** Null until the menu first opens. It outlasts the menu, whose follow-up sheets need it. */
  target: Target | null;
  visible: boolean;
  openMenu: (target: Target) => void;
  closeMenu: () => void;
}

export function useMenuTarget<Target>(): MenuTarget<Target> {
  const [target, setTarget] = useState<Target | null>(null);
  const [visible, setVisible] = useState(false);

  return {
    target,
    visible,
    openMenu: nextTarget => {
      Keyboard.dismiss();
      setTarget(nextTarget);
      setVisible(true);
    },
    closeMenu: () => setVisible(false),
  };
}
