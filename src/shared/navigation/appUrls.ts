import { URL_SCHEME } from '@doorlight/protocol';

export const APP_URL_PREFIX = `${URL_SCHEME}://`;
export const HOME_URL = `${APP_URL_PREFIX}home`;
export const SCAN_URL = `${APP_URL_PREFIX}scan`;

export function formatPersonUrl(followId: string): string {
  return `${APP_URL_PREFIX}person/${followId}`;
}
