export interface MenuCounts {
  waypointCount: number;
  foundCount: number;
  pendingLogCount: number;
  fileCount: number;
  connectedSourceCount: number;
  runningJobCount: number;
}

export function useMenuCounts(): MenuCounts | undefined {
  return undefined;
}
