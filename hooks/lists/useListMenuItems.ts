import { useTranslation } from 'react-i18next';

import { isSystemListId, type NamedList } from '../../types/list';
import { useFileImport } from '../files/useFileImport';
import type { MenuItems } from '../menuItems';
import { useLiveImport } from '../sources/useLiveImport';
import { useAppNavigation } from '../useAppNavigation';
import { useListEditing } from './useListEditing';

/** The actions on list itself. Without a list there are none. */
export function useListMenuItems(
  list: NamedList | undefined,
  hasMembers: boolean,
  onDeleted?: () => void,
): MenuItems {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importFiles = useFileImport();
  const { canLoadLiveCaches, refreshList } = useLiveImport();
  const { renameList, deleteList } = useListEditing();
  if (!list) return [];

  const listId = list.id;
  const isOwnList = !isSystemListId(listId);
  return [
    { title: t('lists.menu.import'), icon: 'file-open', onPress: () => importFiles({ listId }) },
    canLoadLiveCaches &&
      hasMembers && { title: t('lists.menu.refresh'), icon: 'sync', onPress: () => refreshList(listId) },
    isOwnList && {
      title: t('lists.menu.variables'),
      icon: 'functions',
      onPress: () => navigation.push('ListVariables', { listId }),
    },
    isOwnList && { title: t('lists.menu.rename'), icon: 'edit', onPress: () => renameList(list) },
    isOwnList && {
      title: t('lists.menu.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deleteList(list, onDeleted),
    },
  ];
}
