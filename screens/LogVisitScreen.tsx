import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogFormView } from '../components/log/LogFormView';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useServiceQuery } from '../hooks/useServiceQuery';
import type { ScreenProps } from '../types/navigation';

export function LogVisitScreen({ route }: ScreenProps<'LogVisit'>): ReactElement {
  const { t } = useTranslation();
  const { waypointId, logId } = route.params;
  // It has no topics, because the form's initial values must not change while the user types.
  const query = useServiceQuery({
    key: ['logForm', waypointId, logId],
    topics: [],
    load: ({ logForms }) => logForms.open(waypointId, logId),
  });
  const title = t(logId ? 'logs.form.editTitle' : 'logs.form.title');

  if (query.data) return <LogFormView key={query.data.logId} title={title} form={query.data} />;
  return (
    <Screen title={title} isForm>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
