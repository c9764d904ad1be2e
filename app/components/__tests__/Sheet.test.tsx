import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Button, Text } from '@/design-system';
import { pressLabel, pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { Sheet } from '../Sheet';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function SheetHost() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Title" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

beforeEach(async () => {
  await renderScreen(SheetHost);
  await pressTexts('Open');
  await screen.findByText('Content');
});

it('hides the screen from screen readers while it is open', () => {
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('exposes the screen again when it closes', async () => {
  await pressLabel('Close');

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('closes on the hardware back button', async () => {
  const [, newestListener] = addBackListener.mock.lastCall ?? [];

  await act(async () => newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByText('Content')).toBeNull();
});
