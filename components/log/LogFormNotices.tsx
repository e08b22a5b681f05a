import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { isSentOnSave, type LogForm } from '../../services/logs/logFormService';
import type { LogType } from '../../types/log';
import { Banner } from '../ui/Banner';
import { describeWaiting, getSourceName } from './logPresentation';

interface LogFormNoticesProps {
  form: LogForm;
  type: LogType;
}

/** Says where the log goes when it is saved, and warns of anything that could post it twice. */
export function LogFormNotices({ form, type }: LogFormNoticesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { log, source, waypoint } = form;
  const names = { source: getSourceName(waypoint), account: log?.accountName ?? source?.accountName };
  const isSent = isSentOnSave(form);

  function renderDestination(): ReactElement {
    if (log?.status === 'sent')
      return <Banner icon="cloud-done" tone="neutral" message={t('logs.form.notices.sent', names)} />;
    if (!isSent) {
      const key = source?.supportsLiveLogging ? 'notConnected' : 'local';
      return <Banner icon="smartphone" tone="neutral" message={t(`logs.form.notices.${key}`, names)} />;
    }
    if (source?.status !== 'connected' || (log?.accountId ?? source.accountId) !== source.accountId) {
      return (
        <Banner icon="link-off" message={describeWaiting({ accountName: names.account ?? null }, waypoint)} />
      );
    }
    if (!isOnline) return <Banner icon="cloud-off" message={t('logs.form.notices.offline')} />;
    return <Banner icon="cloud-upload" tone="primary" message={t('logs.form.notices.online', names)} />;
  }

  return (
    <>
      {form.hasOtherFind && type === 'found' && (
        <Banner icon="warning-amber" message={t('logs.form.notices.otherFind')} />
      )}
      {isSent && log?.exportedAt && <Banner icon="warning-amber" message={t('logs.form.notices.exported')} />}
      {isSent && log?.unconfirmedUserId && !log.requiresReview && (
        <Banner icon="info-outline" tone="neutral" message={t('logs.form.notices.mayBePosted')} />
      )}
      {isSent && log?.requiresReview && log.status === 'local' && (
        <Banner icon="warning-amber" message={t('logs.send.reviewMessage')} />
      )}
      {renderDestination()}
    </>
  );
}
