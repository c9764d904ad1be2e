import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

export interface GoogleSignIn {
  /** Resolves to null when the learner cancels. */
  requestIdToken(): Promise<string | null>;
}

/** The authorization code flow with PKCE, which Google requires of installed apps. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
  return {
    async requestIdToken() {
      const request = new AuthRequest({ ...client, scopes: ['openid', 'email', 'profile'] });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error(`Google authorization failed with code=${result.error?.code}`);
      }
      if (result.type !== 'success' || !result.params.code) return null;

      const { idToken } = await exchangeCodeAsync(
        {
          ...client,
          code: result.params.code,
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        discovery,
      );
      if (!idToken) throw new Error('Google token response has no id_token');
      return idToken;
    },
  };
}

const platformClientId = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

export const nativeGoogleSignIn = platformClientId ? createGoogleSignIn(platformClientId) : null;
