import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { actAndFlush } from './actAndFlush';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const LANDSCAPE_TABLET_WINDOW = { width: 1180, height: 820 };

/** Resolves once the requests and renders that the press causes are done. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await actAndFlush();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await actAndFlush();
}

export function resizeWindow(size: { width: number; height: number }) {
  return actAndFlush(() =>
    Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }),
  );
}
