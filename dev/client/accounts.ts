import { createApi, RequestError, type Api, type Schemas } from './api';

export type Credentials = Schemas['CredentialsRequest'];
export type Account = Credentials & { api: Api; refreshToken: string };

async function authenticate(
  serverUrl: string,
  route: '/auth/login' | '/auth/signup',
  { email, password }: Credentials,
): Promise<Account> {
  const { access, refresh } = await createApi(serverUrl).post(route, {
    body: { email, password },
  });
  const api = createApi(serverUrl, access);
  return { email, password, api, refreshToken: refresh };
}

export function signUp(serverUrl: string, credentials: Credentials) {
  return authenticate(serverUrl, '/auth/signup', credentials);
}

export function logIn(serverUrl: string, credentials: Credentials) {
  return authenticate(serverUrl, '/auth/login', credentials);
}

export async function logInOrSignUp(
  serverUrl: string,
  credentials: Credentials,
) {
  try {
    return await logIn(serverUrl, credentials);
  } catch (error) {
    if (error instanceof RequestError && error.status === 401) {
      return signUp(serverUrl, credentials);
    }
    throw error;
  }
}
