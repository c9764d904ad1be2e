import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { useSessionStore } from '@/stores/session';
import { useSyncStore } from '@/stores/sync';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { AccountLoadingScreen } from '../AccountLoadingScreen';

beforeEach(() => useSyncStore.setState(useSyncStore.getInitialState()));

it('shows the progress of a pull with several pages', async () => {
  useSyncStore.setState({ pullFraction: 0.4 });

  await renderScreen(AccountLoadingScreen);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

describe('after a failed sync', () => {
  beforeEach(async () => {
    useSyncStore.setState({ error: new ApiError('offline') });
    await renderScreen(AccountLoadingScreen);
  });

  it('requests another sync on retry', async () => {
    await pressTexts('Try again');

    expect(useSyncStore.getState().requestCount).toBe(1);
  });

  it('lets the learner sign out', async () => {
    await pressTexts('Sign out');

    expect(useSessionStore.getState().token).toBeNull();
  });
});
