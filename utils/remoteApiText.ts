import type { RemoteApiCall } from '../types/settings';

const VISIBLE_TOKEN_LENGTH = 4;

const EXAMPLE_QUERIES: Record<RemoteApiCall, string> = {
  queryRetrieval: 'limit=5',
  loadWaypointsByCode: 'codes=GC12345',
};

export function maskToken(token: string): string {
  return `•••• •••• •••• ${token.slice(-VISIBLE_TOKEN_LENGTH)}`;
}

/** Double quotes work in POSIX shells and in the Windows command prompt. */
export function formatCurlExample(baseUrl: string, call: RemoteApiCall, token: string): string {
  return `curl -H "Authorization: Bearer ${token}" "${baseUrl}/${call}?${EXAMPLE_QUERIES[call]}"`;
}
