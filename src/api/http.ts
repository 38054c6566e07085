import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { getPlatform } from '../platform';
import { getServerUrl, isServerUrlAllowed } from './serverUrl';

const REQUEST_TIMEOUT_MS = 15_000;

const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Prefixes even an absolute URL, so that a token never goes to another host.
  allowAbsoluteUrls: false,
  transitional: { clarifyTimeoutError: true },
});

/** Sends one request to the configured server, without a token. */
export async function sendRequest<Data>(
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Data>> {
  const baseURL = getServerUrl();
  if (!isServerUrlAllowed(baseURL)) {
    throw new Error(`The server URL "${baseURL}" must use HTTPS.`);
  }
  return client.request({
    ...config,
    baseURL,
    adapter: getPlatform().transport.httpAdapter,
  });
}
