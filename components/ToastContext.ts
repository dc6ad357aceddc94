import { createContext, useContext } from 'react';
import type { LabeledAction } from './TextButton';

export interface ToastOptions {
  message: string;
  variant?: 'success' | 'error' | 'offline';
  actions?: LabeledAction[];
  durationMs?: number;
}

export interface ToastController {
  /** Shows a toast in place of the current one. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  /** Sets the height that toasts keep clear at the bottom of the window. Screen calls this. */
  setBottomOffset: (offset: number) => void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (controller === null) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return controller;
}
