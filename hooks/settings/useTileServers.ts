import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { askForConfirmation } from '../../contexts/dialogStore';
import { showError, showMessage } from '../../contexts/snackbarStore';
import { findTileUrlProblem } from '../../services/settings/tileServers';
import type { TileServer } from '../../types/settings';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useServiceMutation } from '../useServiceMutation';
import { usePlatform, useServices } from '../useServices';
import { useSettings } from '../useSettings';

type TileServerValues = Omit<TileServer, 'id'>;

const EMPTY_VALUES: TileServerValues = { name: '', urlTemplate: '', attribution: '' };

/** Saving also selects the tile server as the map provider. */
export function useTileServerForm(
  tileServerId: string | undefined,
): ReturnType<typeof useFormik<TileServerValues>> {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { createUuid } = usePlatform();
  const { tileServers } = useSettings();
  const navigation = useAppNavigation();

  const form = useFormik<TileServerValues>({
    initialValues: tileServers.find(({ id }) => id === tileServerId) ?? EMPTY_VALUES,
    validate({ name, urlTemplate }) {
      const urlProblem = findTileUrlProblem(urlTemplate.trim());
      return {
        ...(name.trim() === '' && { name: t('settings.providers.problems.nameMissing') }),
        ...(urlProblem && { urlTemplate: t(`settings.providers.problems.${urlProblem}`) }),
      };
    },
    onSubmit: (values) => saveTileServer(values).catch(showError),
  });
  const allowLeaving = useDiscardConfirmation(form.dirty);

  async function saveTileServer({ name, urlTemplate, attribution }: TileServerValues): Promise<void> {
    const saved = {
      id: tileServerId ?? createUuid(),
      name: name.trim(),
      urlTemplate: urlTemplate.trim(),
      attribution: attribution.trim(),
    };
    await settings.update({
      tileServers: tileServerId
        ? tileServers.map((server) => (server.id === tileServerId ? saved : server))
        : [...tileServers, saved],
      mapProvider: saved.id,
    });
    showMessage(t('settings.providers.saved', { name: saved.name }));
    allowLeaving();
    navigation.goBack();
  }

  return form;
}

export function useTileServerDeletion(): (tileServer: TileServer) => void {
  const { t } = useTranslation();
  const { tileServers } = useSettings();
  return useServiceMutation(async ({ settings }, { id, name }: TileServer) => {
    const isConfirmed = await askForConfirmation({
      title: t('settings.providers.deleteTitle', { name }),
      confirmTitle: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await settings.update({ tileServers: tileServers.filter((server) => server.id !== id) });
    showMessage(t('settings.providers.deleted', { name }));
  }).mutate;
}
