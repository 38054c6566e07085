import { create } from 'zustand';

interface Session {
  /** Null while signed out. */
  userId: string | null;
  /** In memory only. The refresh token is in secure storage. */
  accessToken: string | null;
}

export const useSession = create<Session>(() => ({
  userId: null,
  accessToken: null,
}));
