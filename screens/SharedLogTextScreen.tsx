import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SharedTextForm } from '../components/log/SharedTextForm';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useServiceQuery } from '../hooks/useServiceQuery';
import type { ScreenProps } from '../types/navigation';

export function SharedLogTextScreen({ route }: ScreenProps<'SharedLogText'>): ReactElement {
  const { t } = useTranslation();
  const { logIds } = route.params;
  const query = useServiceQuery({
    key: ['sharedLogText', logIds],
    topics: [],
    load: async ({ logs, logTemplates }) => ({
      entries: (await logs.listByIds(logIds)).filter(
        ({ log }) => log.status === 'local' || log.status === 'failed',
      ),
      initialText: await logTemplates.getSharedText(),
    }),
  });

  if (query.data) return <SharedTextForm {...query.data} />;
  return (
    <Screen title={t('logs.sharedText.title', { count: logIds.length })} isForm>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
