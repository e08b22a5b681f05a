import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LogGroup } from '../../types/log';
import { EmptyState } from '../ui/EmptyState';

const GROUP_ICONS = { toSend: 'cloud-done', sent: 'cloud-upload', local: 'edit-note' } as const;

interface LogListEmptyStateProps {
  group: LogGroup;
  localCount: number;
  onShowLocal: () => void;
}

export function LogListEmptyState({ group, localCount, onShowLocal }: LogListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action =
    localCount > 0
      ? { title: t('logs.empty.showLocal', { count: localCount }), onPress: onShowLocal }
      : { title: t('logs.empty.showMap'), onPress: () => navigation.showMap() };
  return (
    <EmptyState
      icon={GROUP_ICONS[group]}
      title={t(`logs.empty.${group}.title`)}
      message={t(`logs.empty.${group}.message`)}
      actions={[action]}
    />
  );
}
