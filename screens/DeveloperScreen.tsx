import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionSection } from '../components/developer/ConnectionSection';
import { CurlExampleSection } from '../components/developer/CurlExampleSection';
import { PortRow } from '../components/developer/PortRow';
import { Banner } from '../components/ui/Banner';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useListenRetry, useRemoteApiStatus } from '../hooks/developer/useRemoteApi';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { REMOTE_API_CALLS, type RemoteApiCall } from '../types/settings';

export function DeveloperScreen(): ReactElement {
  const { t } = useTranslation();
  const { remoteApiOn, remoteApiPort, remoteApiAllowedCalls } = useSettings();
  const updateSettings = useUpdateSettings();
  const statusQuery = useRemoteApiStatus();
  const retryListen = useListenRetry();
  const [exampleCall] = remoteApiAllowedCalls;

  function setCallAllowed(changedCall: RemoteApiCall, isAllowed: boolean): void {
    updateSettings({
      remoteApiAllowedCalls: REMOTE_API_CALLS.filter((call) =>
        call === changedCall ? isAllowed : remoteApiAllowedCalls.includes(call),
      ),
    });
  }

  return (
    <Screen title={t('developer.title')} isGrouped>
      <QueryState query={statusQuery}>
        {(status) => (
          <ScrollContent>
            <Section footnote={remoteApiOn ? undefined : t('developer.remoteApi.explanation')}>
              <SwitchRow
                icon="lan"
                title={t('developer.remoteApi.title')}
                subtitle={t('developer.remoteApi.subtitle')}
                isOn={remoteApiOn}
                onChange={(isOn) => updateSettings({ remoteApiOn: isOn })}
              />
              <PortRow
                key={remoteApiPort}
                port={remoteApiPort}
                onChange={(port) => updateSettings({ remoteApiPort: port })}
              />
            </Section>
            {(status.state === 'portInUse' || status.state === 'failed') && (
              <Banner
                icon="error-outline"
                tone="danger"
                message={t(`developer.problems.${status.state}`, { port: remoteApiPort })}
                action={{ title: t('common.actions.retry'), onPress: retryListen }}
              />
            )}
            {remoteApiOn && <ConnectionSection status={status} />}
            <Section title={t('developer.calls.title')}>
              {REMOTE_API_CALLS.map((call) => (
                <SwitchRow
                  key={call}
                  title={call}
                  subtitle={t(`developer.calls.${call}`)}
                  isOn={remoteApiAllowedCalls.includes(call)}
                  onChange={(isAllowed) => setCallAllowed(call, isAllowed)}
                />
              ))}
            </Section>
            {status.state === 'listening' && status.baseUrl && exampleCall && (
              <CurlExampleSection baseUrl={status.baseUrl} call={exampleCall} token={status.token} />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
