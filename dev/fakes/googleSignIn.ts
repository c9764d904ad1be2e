import type { GoogleSignIn } from '@/services/googleSignIn';

/** Returns the token that the development server accepts as google@example.com. */
export const fakeGoogleSignIn: GoogleSignIn = {
  requestIdToken: async () => 'fake-google-id-token',
};
