import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSettingRow } from '../components/settings/ChoiceSettingRow';
import { CircleColourRow } from '../components/settings/CircleColourRow';
import { CircleRadiusRow } from '../components/settings/CircleRadiusRow';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { useMapStyles } from '../hooks/map/useMapStyles';
import { useOfflineMapDownload, useOfflineMaps } from '../hooks/settings/useOfflineMaps';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePlatform } from '../hooks/useServices';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { listNavigationApps } from '../services/navigation/navigationUrls';
import { CIRCLE_MODES, DISTANCE_UNITS } from '../types/settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { push } = useAppNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { operatingSystem } = usePlatform().externalApps;
  const { selectedStyle } = useMapStyles();
  const areaCount = useOfflineMaps().data?.length ?? 0;
  const canDownloadMaps = useOfflineMapDownload() !== null;

  return (
    <Screen title={t('settings.title')} isGrouped>
      <ScrollContent>
        <Section title={t('settings.sections.map')}>
          <Row
            icon="map"
            title={t('settings.providers.title')}
            value={selectedStyle.name}
            hasChevron
            onPress={() => push('MapProviders')}
          />
          {(canDownloadMaps || areaCount > 0) && (
            <Row
              icon="download-for-offline"
              title={t('settings.offlineMaps.title')}
              value={t('settings.offlineMaps.areaCount', { count: areaCount })}
              hasChevron
              onPress={() => push('OfflineMaps')}
            />
          )}
          <ChoiceSettingRow
            icon="trip-origin"
            title={t('settings.circles.mode')}
            options={CIRCLE_MODES.map((value) => ({
              value,
              title: t(`settings.circles.modes.${value}`),
              subtitle: value === 'physical' ? t('settings.circles.physicalDescription') : undefined,
            }))}
            value={settings.circleMode}
            onChange={(circleMode) => updateSettings({ circleMode })}
          />
          <CircleColourRow />
          <CircleRadiusRow />
        </Section>
        <Section title={t('settings.sections.navigation')}>
          <ChoiceSettingRow
            icon="straighten"
            title={t('settings.units.title')}
            options={DISTANCE_UNITS.map((value) => ({
              value,
              title: t(`settings.units.names.${value}`),
              subtitle: t(`settings.units.descriptions.${value}`),
            }))}
            value={settings.units}
            onChange={(units) => updateSettings({ units })}
          />
          <ChoiceSettingRow
            icon="directions"
            title={t('settings.navigation.title')}
            options={listNavigationApps(operatingSystem).map((value) => ({
              value,
              title: t(`settings.navigation.apps.${value}`),
            }))}
            value={settings.externalNav}
            onChange={(externalNav) => updateSettings({ externalNav })}
          />
        </Section>
        <Section title={t('settings.sections.more')}>
          <Row
            icon="bolt"
            title={t('settings.logTemplates')}
            hasChevron
            onPress={() => push('LogTemplates')}
          />
          <Row icon="backup" title={t('settings.backup')} hasChevron onPress={() => push('Backup')} />
          <Row
            icon="code"
            title={t('settings.developer')}
            value={t(settings.remoteApiOn ? 'settings.on' : 'settings.off')}
            hasChevron
            onPress={() => push('Developer')}
          />
          <Row
            icon="info-outline"
            title={t('settings.about.title')}
            hasChevron
            onPress={() => push('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
