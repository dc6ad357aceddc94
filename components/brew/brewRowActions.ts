import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';

export type BrewRowActionName = 'open' | 'rate' | 'showMenu' | 'repeat' | 'edit' | 'delete';

interface BrewMenuAction {
  name: BrewRowActionName;
  label: string;
  icon: LucideIcon;
  destructive: boolean;
}

/** Offered by a swipe, by a long press and to screen readers. */
export const BREW_MENU_ACTIONS: BrewMenuAction[] = [
  { name: 'repeat', label: 'Brew again', icon: Repeat, destructive: false },
  { name: 'edit', label: 'Edit', icon: Pencil, destructive: false },
  { name: 'delete', label: 'Delete', icon: Trash, destructive: true },
];
