import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileImport } from '../../hooks/files/useFileImport';
import { useLiveImport } from '../../hooks/sources/useLiveImport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isSystemListId } from '../../types/list';
import { EmptyState } from '../ui/EmptyState';
import { getListSymbol } from './listSymbols';

interface NoWaypointsProps {
  /** The opened list, which has no members. Without it, no waypoints are stored. */
  listId?: string;
}

export function NoWaypoints({ listId }: NoWaypointsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importFiles = useFileImport();
  const { canLoadLiveCaches } = useLiveImport();

  if (listId) {
    return (
      <EmptyState
        {...getListSymbol(listId)}
        title={t('lists.empty.title')}
        message={t(`lists.empty.${isSystemListId(listId) ? listId : 'own'}`)}
        actions={[
          { title: t('lists.empty.browse'), icon: 'list', onPress: () => navigation.push('Waypoints') },
          { title: t('lists.menu.import'), icon: 'file-open', onPress: () => importFiles({ listId }) },
        ]}
      />
    );
  }
  return (
    <EmptyState
      icon="travel-explore"
      message={t('waypoints.empty.message')}
      actions={[
        { title: t('waypoints.menu.import'), icon: 'file-open', onPress: () => importFiles() },
        canLoadLiveCaches
          ? { title: t('waypoints.empty.openMap'), icon: 'map', onPress: () => navigation.showMap() }
          : {
              title: t('waypoints.empty.connect'),
              icon: 'account-circle',
              onPress: () => navigation.push('Accounts'),
            },
      ]}
    />
  );
}
