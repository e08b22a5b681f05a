import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogCounts } from '../../hooks/logs/useLogQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useLogCounts()?.pending ?? 0;
  if (useIsOnline()) return null;
  const action = { title: t('common.menu.pendingCount', { count }), onPress: () => navigation.open('Logs') };
  return <Banner icon="cloud-off" message={t('common.offline')} action={count > 0 ? action : undefined} />;
}
