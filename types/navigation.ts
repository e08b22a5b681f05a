import type { RouteProp } from '@react-navigation/native';

import type { BoundingBox, Coordinates } from './geo';

/** What the map shows when another screen opens it. */
export type MapFocus = { bounds: BoundingBox } | { waypointId: string } | { isFilterResult: true };

export type RouteParameters = {
  Map: { focus?: MapFocus } | undefined;
  Compass: undefined;
  Waypoints: { listId?: string } | undefined;
  Lists: undefined;
  WaypointDetail: { waypointId: string };
  /** Edits waypointId. Without it, creates a waypoint: a child when parentId is given. */
  WaypointEdit: { waypointId?: string; parentId?: string; coordinates?: Coordinates };
  ScanResult: { waypointId: string };
  /** Edits the formula of waypointId, or creates a child of parentId. */
  Formula: { parentId: string; waypointId?: string };
  /** Projects from waypointId, or from the current position. */
  Projection: { waypointId?: string } | undefined;
  ListVariables: { listId: string };
  LogVisit: { waypointId: string; logId?: string };
  Logs: undefined;
  LogTemplates: undefined;
  LogTemplateEdit: { template: { id: string; name: string; text: string } } | undefined;
  SharedLogText: { logIds: string[] };
  Files: undefined;
  Info: undefined;
  JobReport: { jobId: string };
  Accounts: undefined;
  SignIn: undefined;
  Settings: undefined;
  MapProviders: undefined;
  /** Edits tileServerId, or adds a tile server. */
  TileServer: { tileServerId: string } | undefined;
  OfflineMaps: undefined;
  Backup: undefined;
  Developer: undefined;
  About: undefined;
};

export interface ScreenProps<Name extends keyof RouteParameters> {
  route: RouteProp<RouteParameters, Name>;
}
