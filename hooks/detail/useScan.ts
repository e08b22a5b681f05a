import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ScannedFormula, ScannedPosition, ScanResult } from '../../services/detail/scanDescriptions';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export type ScanMatch = ScannedPosition | ScannedFormula;

/** Follows no topic, so that the list does not change under the user's ticks. */
export function useScanResult(waypointId: string): UseQueryResult<ScanResult> {
  return useServiceQuery({
    key: ['scan', waypointId],
    topics: [],
    load: ({ scans }) => scans.scan(waypointId),
  });
}

export function useAddScanMatches(
  waypointId: string,
  onSuccess: (matches: ScanMatch[]) => void,
): UseMutationResult<void, Error, ScanMatch[]> {
  return useServiceMutation(({ scans }, matches: ScanMatch[]) => scans.addChildren(waypointId, matches), {
    onSuccess: (_result, matches) => onSuccess(matches),
  });
}
