import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

interface DeletedWaypointStateProps {
  onClose: () => void;
}

export function DeletedWaypointState({ onClose }: DeletedWaypointStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wrong-location"
      tone="neutral"
      title={t('detail.deleted.title')}
      message={t('detail.deleted.message')}
      actions={[{ title: t('common.actions.close'), onPress: onClose }]}
    />
  );
}
