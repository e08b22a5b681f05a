import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogListing } from '../../hooks/logs/useLogQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isWaitingForAccount } from '../../services/logs/sendRules';
import { Banner } from '../ui/Banner';

interface LogListNoticeProps {
  listing: LogListing;
}

/** Says why logs are not going out, or that drafts need a text. */
export function LogListNotice({ listing }: LogListNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { entries, drafts, nextAttemptTime } = listing;

  if (drafts) {
    return (
      <Banner
        icon="edit-note"
        tone="primary"
        message={t(`logs.notices.drafts.${drafts.type}`, { count: drafts.logIds.length })}
        action={{
          title: t('logs.notices.writeDrafts'),
          onPress: () => navigation.push('SharedLogText', { logIds: drafts.logIds }),
        }}
      />
    );
  }
  if (!entries.some(({ log }) => log.status === 'pending')) return null;
  if (!isOnline) return <Banner icon="cloud-off" message={t('logs.notices.offline')} />;
  if (entries.some(isWaitingForAccount)) {
    const action = { title: t('logs.actions.accounts'), onPress: () => navigation.open('Accounts') };
    return <Banner icon="link-off" message={t('logs.notices.needsAccount')} action={action} />;
  }
  if (!nextAttemptTime) return null;
  return (
    <Banner
      icon="schedule"
      message={t('logs.notices.nextAttempt', { time: format(nextAttemptTime, 'HH:mm') })}
    />
  );
}
