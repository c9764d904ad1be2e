import {
  AuthRequest,
  type AuthSessionResult,
  exchangeCodeAsync,
  TokenResponse,
} from 'expo-auth-session';

import { createGoogleSignIn } from '../googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.myna.tutor' }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

const googleSignIn = createGoogleSignIn('client-id');

function mockRedirect(query: string) {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function (
    this: AuthRequest,
  ): Promise<AuthSessionResult> {
    return this.parseReturnUrl(`${this.redirectUri}?state=${this.state}&${query}`);
  });
}

it('exchanges the authorization code for the ID token', async () => {
  mockRedirect('code=abc');
  jest
    .mocked(exchangeCodeAsync)
    .mockImplementation(
      async ({ code }) => new TokenResponse({ accessToken: '', idToken: `token-for-${code}` }),
    );

  expect(await googleSignIn.requestIdToken()).toBe('token-for-abc');
});

it('resolves to null when the learner denies access', async () => {
  mockRedirect('error=access_denied');

  expect(await googleSignIn.requestIdToken()).toBeNull();
});

it('rejects on any other authorization error', async () => {
  mockRedirect('error=invalid_scope');

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('code=invalid_scope');
});
