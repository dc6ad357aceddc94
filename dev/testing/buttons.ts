import { screen } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}

/** Waits for the button to appear. */
export async function pressButton({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}
