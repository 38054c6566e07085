import { isAxiosError } from 'axios';
import { t } from 'i18next';
import type { Schemas } from './types';

/** Returns the HTTP status, or undefined if the server did not answer. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the API's error body. A proxy's error page has none. */
export function getApiError(error: unknown): Schemas['ApiError'] | undefined {
  const body = isAxiosError(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' ? body : undefined;
}

export function getErrorMessage(error: unknown): string {
  if (!isAxiosError(error)) {
    return t('errors.unexpected');
  }
  if (!error.response) {
    return t(
      error.code === 'ETIMEDOUT' ? 'errors.timeout' : 'errors.unreachable',
    );
  }
  const { status } = error.response;
  if (status === 404) {
    return t('errors.notFound');
  }
  if (status >= 500) {
    return t('errors.server');
  }
  return getApiError(error)?.message ?? t('errors.unexpected');
}
