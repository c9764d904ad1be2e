import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { API_URL, apiMock, buildErrorResponse } from '@testing/apiMock';
import { buildUser } from '@testing/builders';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { WelcomeScreen } from '../WelcomeScreen';

async function continueWithGoogle(idToken: string | null) {
  await renderScreen(WelcomeScreen, {
    services: { googleSignIn: { requestIdToken: async () => idToken } },
  });
  await pressTexts('Continue with Google');
}

it('switches the interface language', async () => {
  await renderScreen(WelcomeScreen);

  await pressTexts('English');
  await pressTexts('Русский');

  expect(await screen.findByText('Войти по почте')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  const { services } = await renderScreen(WelcomeScreen);

  await pressTexts('Privacy Policy');

  expect(services.browser.openUrl).toHaveBeenCalledWith(`${API_URL}/pages/en/privacy`);
});

it('hides Google sign-in when the build has no client ID', async () => {
  await renderScreen(WelcomeScreen, { services: { googleSignIn: null } });

  expect(screen.queryByText('Continue with Google')).toBeNull();
});

it('starts a session from a Google ID token', async () => {
  apiMock.onPost('/auth/google').reply(200, { token: 'session-token', user: buildUser() });

  await continueWithGoogle('id-token');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('session-token'));
});

it('sends nothing when Google sign-in is canceled', async () => {
  await continueWithGoogle(null);

  expect(apiMock.history).toHaveLength(0);
});

it('explains a refused Google ID token', async () => {
  apiMock.onPost('/auth/google').reply(401, buildErrorResponse('invalid_google_token'));

  await continueWithGoogle('id-token');

  expect(await screen.findByText(/Google sign-in didn’t work/)).toBeOnTheScreen();
});
