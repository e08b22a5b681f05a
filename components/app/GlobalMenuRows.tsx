import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { closeGlobalMenu } from '../../contexts/globalMenuStore';
import { navigationRef } from '../../contexts/navigationRef';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMenuCounts, useRunningJobCount } from '../../hooks/useMenuCounts';
import { Badge } from '../ui/Badge';
import { DividedList } from '../ui/DividedList';
import { Row, type RowProps } from '../ui/Row';

type MenuRoute = 'Map' | 'Waypoints' | 'Lists' | 'Logs' | 'Files' | 'Accounts' | 'Settings' | 'Info';

export function GlobalMenuRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = useMenuCounts();
  const runningJobCount = useRunningJobCount();
  const [isOverMap] = useState(() => navigationRef.getCurrentRoute()?.name === 'Map');

  function getLinkProps(route: MenuRoute): Pick<RowProps, 'hasChevron' | 'onPress'> {
    return {
      hasChevron: true,
      onPress() {
        closeGlobalMenu();
        navigation.open(route);
      },
    };
  }

  return (
    <DividedList>
      {!isOverMap && <Row icon="map" title={t('common.menu.map')} {...getLinkProps('Map')} />}
      <Row
        icon="place"
        title={t('common.menu.waypoints')}
        subtitle={counts && t('common.menu.storedCount', { count: counts.waypointCount })}
        {...getLinkProps('Waypoints')}
      />
      <Row
        icon="bookmarks"
        title={t('common.menu.lists')}
        subtitle={counts && t('common.menu.foundCount', { count: counts.foundCount })}
        {...getLinkProps('Lists')}
      />
      <Row
        icon="edit-note"
        title={t('common.menu.logs')}
        accessory={
          counts?.pendingLogCount ? (
            <Badge tone="warning" title={t('common.menu.pendingCount', { count: counts.pendingLogCount })} />
          ) : null
        }
        {...getLinkProps('Logs')}
      />
      <Row
        icon="folder-open"
        title={t('common.menu.files')}
        subtitle={counts && t('common.menu.fileCount', { count: counts.fileCount })}
        {...getLinkProps('Files')}
      />
      <Row
        icon="account-circle"
        title={t('common.menu.accounts')}
        subtitle={counts && t('common.menu.connectedCount', { count: counts.connectedSourceCount })}
        {...getLinkProps('Accounts')}
      />
      <Row icon="settings" title={t('common.menu.settings')} {...getLinkProps('Settings')} />
      <Row
        icon="downloading"
        title={t('common.menu.info')}
        subtitle={runningJobCount ? t('common.menu.runningCount', { count: runningJobCount }) : null}
        {...getLinkProps('Info')}
      />
    </DividedList>
  );
}
