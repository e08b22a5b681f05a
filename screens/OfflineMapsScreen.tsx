import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineMapRow } from '../components/settings/OfflineMapRow';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { useMapStyles } from '../hooks/map/useMapStyles';
import { useOfflineMapDownload, useOfflineMaps } from '../hooks/settings/useOfflineMaps';
import { useIsOnline } from '../hooks/useIsOnline';
import { formatBytes } from '../utils/formatting';

export function OfflineMapsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOfflineMaps();
  const download = useOfflineMapDownload();
  const isOnline = useIsOnline();
  const { selectedStyle } = useMapStyles();

  const footer = download ? (
    <>
      {!isOnline && <Banner icon="cloud-off" message={t('settings.offlineMaps.offline')} />}
      <Button
        title={t('settings.offlineMaps.download')}
        icon="download"
        isDisabled={!isOnline}
        onPress={download}
      />
    </>
  ) : (
    <Banner
      icon="info-outline"
      tone="primary"
      message={t('settings.offlineMaps.unsupportedStyle', { style: selectedStyle.name })}
    />
  );

  return (
    <Screen title={t('settings.offlineMaps.title')} isGrouped footer={footer}>
      <QueryState query={query}>
        {(packs) =>
          packs.length === 0 ? (
            <EmptyState
              icon="download-for-offline"
              title={t('settings.offlineMaps.emptyTitle')}
              message={t('settings.offlineMaps.emptyMessage')}
            />
          ) : (
            <ScrollContent>
              <Section
                title={t('settings.offlineMaps.downloaded', {
                  size: formatBytes(packs.reduce((sum, { bytes }) => sum + bytes, 0)),
                })}
                footnote={t('settings.offlineMaps.footnote')}
              >
                {packs.map((pack) => (
                  <OfflineMapRow key={pack.id} pack={pack} />
                ))}
              </Section>
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
