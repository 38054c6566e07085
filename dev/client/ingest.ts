import type { RequestBody } from '../../src/api/operations';
import { createApi } from './api';
import { waitUntil } from './waitUntil';

export type Fix = Exclude<RequestBody<'post', '/ingest'>, unknown[]>;

const MAX_FIXES_PER_REQUEST = 1000;
const EVALUATION_TIMEOUT_MS = 300_000;

/** Posts the fixes in order, and returns the codes of those that the server rejects. */
export async function sendFixes(
  serverUrl: string,
  ingestKey: string,
  fixes: Fix[],
) {
  const api = createApi(serverUrl, ingestKey);
  const rejectionCodes = [];
  for (let start = 0; start < fixes.length; start += MAX_FIXES_PER_REQUEST) {
    const body = fixes.slice(start, start + MAX_FIXES_PER_REQUEST);
    const { rejections } = await api.post('/ingest', { body });
    rejectionCodes.push(...rejections.map(({ code }) => code));
  }
  return rejectionCodes;
}

/** Resolves once every fix that was stored before this call is evaluated. */
export async function waitForEvaluation(serverUrl: string) {
  const api = createApi(serverUrl);
  const startTime = Date.now();
  await waitUntil(
    'the evaluation of stored fixes',
    async () => {
      const elapsedSeconds = (Date.now() - startTime) / 1000;
      const { evaluationLagSeconds } = await api.get('/health');
      return evaluationLagSeconds <= elapsedSeconds;
    },
    EVALUATION_TIMEOUT_MS,
  );
}
