import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showError, showMessage } from '../../contexts/snackbarStore';
import { getSafeLink } from '../../utils/links';
import { usePlatform } from '../useServices';

/** Opens only http, https and mailto links, because url comes from a stranger's listing. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { externalApps } = usePlatform();
  return useCallback(
    (url) => {
      const link = getSafeLink(url);
      if (!link) return;
      externalApps
        .openUrl(link)
        .then((isOpened) => isOpened || showMessage(t('detail.description.linkFailed')), showError);
    },
    [externalApps, t],
  );
}
