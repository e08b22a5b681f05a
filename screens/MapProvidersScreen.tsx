import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapProviderList } from '../components/map/MapProviderList';
import { Card } from '../components/ui/Card';
import { MenuButton } from '../components/ui/MenuButton';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { useTileServerDeletion } from '../hooks/settings/useTileServers';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSettings } from '../hooks/useSettings';
import { useTheme } from '../style/theme';

export function MapProvidersScreen(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useAppNavigation();
  const { tileServers } = useSettings();
  const deleteTileServer = useTileServerDeletion();
  return (
    <Screen title={t('settings.providers.title')} isGrouped>
      <ScrollContent>
        <Card>
          <MapProviderList />
        </Card>
        <Section title={t('settings.providers.ownServers')} footnote={t('settings.providers.footnote')}>
          {tileServers.map((server) => (
            <Row
              key={server.id}
              icon="dns"
              tone="accent"
              title={server.name}
              subtitle={server.urlTemplate.split('/')[2]}
              trailing={
                <MenuButton
                  colour={colours.textMuted}
                  title={server.name}
                  label={t('settings.providers.options', { name: server.name })}
                  items={[
                    {
                      title: t('common.actions.edit'),
                      icon: 'edit',
                      onPress: () => navigation.push('TileServer', { tileServerId: server.id }),
                    },
                    {
                      title: t('common.actions.delete'),
                      icon: 'delete-outline',
                      isDestructive: true,
                      onPress: () => deleteTileServer(server),
                    },
                  ]}
                />
              }
            />
          ))}
          <Row
            icon="add"
            title={t('settings.providers.add')}
            titleColour="link"
            onPress={() => navigation.push('TileServer')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
