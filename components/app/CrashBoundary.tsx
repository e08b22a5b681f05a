import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

interface CrashBoundaryProps {
  /** Offered beside Try again, when there is a screen to return to. */
  onBack?: () => void;
  children: ReactNode;
}

export function CrashBoundary({ onBack, children }: CrashBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const backActions = onBack ? [{ title: t('common.actions.back'), onPress: onBack }] : [];
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState
          icon="healing"
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          actions={[
            { title: t('common.actions.retry'), icon: 'refresh', onPress: resetErrorBoundary },
            ...backActions,
          ]}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
