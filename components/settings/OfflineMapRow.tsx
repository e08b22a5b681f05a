import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineMapDeletion } from '../../hooks/settings/useOfflineMaps';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { OfflinePack } from '../../platform/offlinePacks';
import { useTheme } from '../../style/theme';
import { formatBytes } from '../../utils/formatting';
import { MenuButton } from '../ui/MenuButton';
import { Row } from '../ui/Row';

interface OfflineMapRowProps {
  pack: OfflinePack;
}

export function OfflineMapRow({ pack }: OfflineMapRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useAppNavigation();
  const deleteMap = useOfflineMapDeletion();
  const size = formatBytes(pack.bytes);
  const showOnMap = (): void => navigation.showMap({ bounds: pack.bounds });
  return (
    <Row
      icon={pack.isComplete ? 'offline-pin' : 'error-outline'}
      tone={pack.isComplete ? 'success' : 'warning'}
      title={pack.name}
      subtitle={pack.isComplete ? size : t('settings.offlineMaps.incomplete', { size })}
      onPress={showOnMap}
      trailing={
        <MenuButton
          colour={colours.textMuted}
          title={pack.name}
          label={t('settings.offlineMaps.options', { name: pack.name })}
          items={[
            { title: t('settings.offlineMaps.showOnMap'), icon: 'map', onPress: showOnMap },
            {
              title: t('common.actions.delete'),
              icon: 'delete-outline',
              isDestructive: true,
              onPress: () => deleteMap(pack),
            },
          ]}
        />
      }
    />
  );
}
