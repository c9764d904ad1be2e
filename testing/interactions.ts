import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses each text in turn, once it is on the screen. */
export async function pressTexts(...texts: string[]): Promise<void> {
  for (const text of texts) await fireEventAsync.press(await screen.findByText(text));
}

export async function pressLabel(label: string): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
