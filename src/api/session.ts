import { jwtDecode } from 'jwt-decode';
import { getPlatform } from '../platform';
import { useSession } from '../store/session';
import { clearUserStorage } from '../store/userStorage';
import { getErrorStatus } from './errors';
import { sendRequest } from './http';
import { deleteUserCache, openUserCache, queryClient } from './queryClient';
import type { Schemas } from './types';

const REFRESH_TOKEN_KEY = 'refreshToken';

let closeUserCache: (() => void) | undefined;
let pendingRefresh: Promise<string> | undefined;

function readUserId(token: string | null): string | null {
  return token && jwtDecode<{ user_id: string }>(token).user_id;
}

function readRefreshToken(): Promise<string | null> {
  return getPlatform().secureStorage.getItem(REFRESH_TOKEN_KEY);
}

/** Drops the previous user's data from memory, and loads that of `userId`. */
async function switchUser(
  userId: string | null,
  accessToken: string | null = null,
): Promise<void> {
  closeUserCache?.();
  useSession.setState({ userId: null, accessToken: null });
  queryClient.clear();
  closeUserCache = userId ? await openUserCache(userId) : undefined;
  useSession.setState({ userId, accessToken });
}

/** Resumes the stored sign-in without a request, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  await switchUser(readUserId(await readRefreshToken()));
}

export async function startSession(
  tokens: Schemas['TokenPair'],
): Promise<void> {
  await getPlatform().secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refresh);
  await switchUser(readUserId(tokens.refresh), tokens.access);
}

/** Returns to Sign in. Unsynced edits stay on the device for this user's next sign-in. */
async function expireSession(userId: string): Promise<void> {
  await getPlatform().secureStorage.removeItem(REFRESH_TOKEN_KEY);
  await switchUser(null);
  deleteUserCache(userId);
}

/** Signs out, and deletes everything of this user from the device. */
export async function endSession(): Promise<void> {
  const { userId } = useSession.getState();
  const refresh = await readRefreshToken();
  // Signing out works offline too. The server's record then expires unused.
  sendRequest({ method: 'post', url: '/auth/logout', data: { refresh } }).catch(
    () => {},
  );
  if (userId) {
    await expireSession(userId);
    clearUserStorage(userId);
  }
}

async function rotateTokens(): Promise<string> {
  const { userId } = useSession.getState();
  const refresh = await readRefreshToken();
  if (readUserId(refresh) !== userId) {
    // Another browser tab signed out, or signed in as someone else.
    await restoreSession();
  }
  if (!userId || useSession.getState().userId !== userId) {
    throw new Error('The session ended before its token was refreshed.');
  }
  try {
    const { data } = await sendRequest<Schemas['TokenPair']>({
      method: 'post',
      url: '/auth/refresh',
      data: { refresh },
    });
    if (useSession.getState().userId === userId) {
      await getPlatform().secureStorage.setItem(
        REFRESH_TOKEN_KEY,
        data.refresh,
      );
      useSession.setState({ accessToken: data.access });
    }
    return data.access;
  } catch (error) {
    if (
      getErrorStatus(error) === 401 &&
      useSession.getState().userId === userId
    ) {
      await expireSession(userId);
    }
    throw error;
  }
}

/** Concurrent callers share one refresh. */
export function refreshAccessToken(): Promise<string> {
  pendingRefresh ??= rotateTokens().finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

export async function getAccessToken(): Promise<string> {
  return useSession.getState().accessToken ?? refreshAccessToken();
}
