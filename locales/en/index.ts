import accounts from './accounts.json';
import backup from './backup.json';
import common from './common.json';
import compass from './compass.json';
import detail from './detail.json';
import developer from './developer.json';
import exportStrings from './export.json';
import files from './files.json';
import filter from './filter.json';
import formulas from './formulas.json';
import importStrings from './import.json';
import jobs from './jobs.json';
import lists from './lists.json';
import logs from './logs.json';
import map from './map.json';
import overlays from './overlays.json';
import scan from './scan.json';
import settings from './settings.json';
import waypoints from './waypoints.json';

export const en = {
  accounts,
  backup,
  common,
  compass,
  detail,
  developer,
  export: exportStrings,
  files,
  filter,
  formulas,
  import: importStrings,
  jobs,
  lists,
  logs,
  map,
  overlays,
  scan,
  settings,
  waypoints,
};
