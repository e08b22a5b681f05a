import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={title ?? t('common.errors.title')}
      message={message}
      actions={[{ title: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }]}
    />
  );
}
