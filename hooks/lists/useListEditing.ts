import { askForConfirmation } from '../../contexts/dialogStore';
import { showMessage } from '../../contexts/snackbarStore';
import { t } from '../../locales/i18n';
import type { Services } from '../../services/startServices';
import type { NamedList } from '../../types/list';
import { useServiceMutation } from '../useServiceMutation';
import { askForName } from './askForName';

interface ListEditing {
  createList(onCreated?: (list: NamedList) => void): void;
  renameList(list: NamedList): void;
  moveList(listId: string, offset: number): void;
  deleteList(list: NamedList, onDeleted?: () => void): void;
}

async function askAndCreateList({ lists }: Services): Promise<NamedList | null> {
  const name = await askForName({
    title: t('lists.new'),
    confirmTitle: t('lists.create'),
    existingItems: await lists.list(),
  });
  return name === null ? null : { id: await lists.create(name), name };
}

async function askAndRenameList({ lists }: Services, list: NamedList): Promise<void> {
  const name = await askForName({
    title: t('lists.menu.rename'),
    confirmTitle: t('common.actions.rename'),
    currentName: list.name,
    existingItems: await lists.list(),
  });
  if (name !== null) await lists.rename(list.id, name);
}

async function askAndDeleteList({ lists }: Services, { id, name }: NamedList): Promise<boolean> {
  const variableCount = await lists.countVariables(id);
  const variableWarning =
    variableCount > 0 ? ` ${t('lists.deletion.variables', { count: variableCount })}` : '';
  const isConfirmed = await askForConfirmation({
    title: t('lists.deletion.title', { name }),
    message: t('lists.deletion.message') + variableWarning,
    confirmTitle: t('common.actions.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await lists.delete(id);
  showMessage(t('lists.deletion.done', { name }));
  return true;
}

/** The callbacks also run when the calling component has unmounted, as a closed sheet has. */
export function useListEditing(): ListEditing {
  const { mutate } = useServiceMutation((services, edit: (services: Services) => Promise<void>) =>
    edit(services),
  );
  return {
    createList: (onCreated) =>
      mutate(async (services) => {
        const list = await askAndCreateList(services);
        if (list) onCreated?.(list);
      }),
    renameList: (list) => mutate((services) => askAndRenameList(services, list)),
    moveList: (listId, offset) => mutate((services) => services.lists.move(listId, offset)),
    deleteList: (list, onDeleted) =>
      mutate(async (services) => {
        if (await askAndDeleteList(services, list)) onDeleted?.();
      }),
  };
}
