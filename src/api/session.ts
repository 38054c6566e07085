import { jwtDecode } from 'jwt-decode';
import { getPlatform } from '../platform';
import { useSession } from '../store/session';
import { clearUserStorage } from '../store/userStorage';
import { getApiError, getErrorStatus } from './errors';
import { sendRequest } from './http';
import { deleteUserCache, openUserCache, queryClient } from './queryClient';
import type { Schemas } from './types';

const REFRESH_TOKEN_KEY = 'refreshToken';

let closeUserCache: (() => void) | undefined;
let lastSwitch: Promise<unknown> = Promise.resolve();
let pendingRefresh: Promise<string> | undefined;

function readUserId(token: string | null): string | null {
  return token && jwtDecode<{ user_id: string }>(token).user_id;
}

function readRefreshToken(): Promise<string | null> {
  return getPlatform().secureStorage.getItem(REFRESH_TOKEN_KEY);
}

/** Drops the previous user's data from memory, and loads that of `userId`. */
function switchUser(
  userId: string | null,
  accessToken: string | null = null,
): Promise<void> {
  // Overlapping switches would leave one user's cache open for the next user's data.
  const currentSwitch = lastSwitch.then(async () => {
    closeUserCache?.();
    pendingRefresh = undefined;
    useSession.setState({ userId: null, accessToken: null });
    queryClient.clear();
    closeUserCache = userId ? await openUserCache(userId) : undefined;
    useSession.setState({ userId, accessToken });
  });
  lastSwitch = currentSwitch.catch(() => {});
  return currentSwitch;
}

/** Resumes the stored sign-in without a request, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  await switchUser(readUserId(await readRefreshToken()));
}

/** Follows another browser tab that signed out, or signed in as someone else. */
export async function followStoredSession(): Promise<void> {
  await lastSwitch;
  const storedUserId = readUserId(await readRefreshToken());
  const { userId } = useSession.getState();
  if (storedUserId !== userId) {
    await switchUser(storedUserId);
    // This tab may have written the cache again since the other tab deleted it.
    if (userId) {
      deleteUserCache(userId);
    }
  }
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

function requireSignedIn(userId: string | null): asserts userId is string {
  if (!userId || useSession.getState().userId !== userId) {
    throw new Error('The session ended before its token was refreshed.');
  }
}

async function rotateTokens(): Promise<string> {
  const { userId } = useSession.getState();
  await followStoredSession();
  const refresh = await readRefreshToken();
  requireSignedIn(userId);
  // A sign-out, a new sign-in or another browser tab can replace the token during the request.
  const isStillStored = async () => (await readRefreshToken()) === refresh;
  try {
    const { data } = await sendRequest<Schemas['TokenPair']>({
      method: 'post',
      url: '/auth/refresh',
      data: { refresh },
    });
    if (await isStillStored()) {
      await getPlatform().secureStorage.setItem(
        REFRESH_TOKEN_KEY,
        data.refresh,
      );
    }
    requireSignedIn(userId);
    useSession.setState({ accessToken: data.access });
    return data.access;
  } catch (error) {
    // A proxy or a captive portal can answer 401, but not with the API's error body.
    const isRefused = getErrorStatus(error) === 401 && !!getApiError(error);
    if (isRefused && (await isStillStored())) {
      await expireSession(userId);
    }
    throw error;
  }
}

/** Concurrent callers of one session share one refresh. */
export function refreshAccessToken(): Promise<string> {
  if (!pendingRefresh) {
    const refresh = rotateTokens().finally(() => {
      if (pendingRefresh === refresh) {
        pendingRefresh = undefined;
      }
    });
    pendingRefresh = refresh;
  }
  return pendingRefresh;
}

export async function getAccessToken(): Promise<string> {
  return useSession.getState().accessToken ?? refreshAccessToken();
}
