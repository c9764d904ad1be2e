import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from './persistence';

interface SessionState {
  token: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null }), getPersistOptions('session', 'keychain')),
);
