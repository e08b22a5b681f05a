import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFileActions } from '../../hooks/files/useFileActions';
import type { StoredFile } from '../../services/files';
import { formatShapeCounts } from '../../services/overlays/shapeSummary';
import { useTheme } from '../../style/theme';
import { formatBytes } from '../../utils/formatting';
import { MenuButton } from '../ui/MenuButton';
import { Row } from '../ui/Row';
import { Switch } from '../ui/Switch';

/** Below this width, at the normal text size, the icon would leave no room for the name beside the switch. */
const MIN_OVERLAY_ICON_WIDTH = 360;

interface FileRowProps {
  file: StoredFile;
  /** A GPX file with both waypoints and tracks has one row for its caches and one for its overlay. */
  content: 'caches' | 'overlay';
}

export function FileRow({ file, content }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { isEnabled, setEnabled, importAgain, showOnMap, deleteFile } = useFileActions(file);
  const subtitle = `${formatBytes(file.bytes)} · ${format(file.importedAt, 'd\u00A0MMM\u00A0yyyy')}`;

  const menuButton = (
    <MenuButton
      title={file.name}
      label={t('files.optionsFor', { name: file.name })}
      colour={colours.textMuted}
      items={[
        file.overlay && {
          title: t('files.showOnMap'),
          subtitle: formatShapeCounts(file.overlay),
          icon: 'map',
          onPress: showOnMap,
        },
        { title: t('files.importAgain'), icon: 'refresh', onPress: importAgain },
        { title: t('common.actions.delete'), icon: 'delete', isDestructive: true, onPress: deleteFile },
      ]}
    />
  );

  if (content === 'caches') {
    const icon = file.name.toLowerCase().endsWith('.zip') ? 'folder-zip' : 'description';
    return (
      <Row title={file.name} subtitle={subtitle} icon={icon} onPress={importAgain} trailing={menuButton} />
    );
  }
  const overlayIcon = file.kind === 'gpx' ? 'route' : 'layers';
  return (
    <Row
      title={file.name}
      subtitle={file.overlay ? subtitle : `${t('files.noShapes')} · ${subtitle}`}
      icon={width / fontScale >= MIN_OVERLAY_ICON_WIDTH ? overlayIcon : undefined}
      tone={file.overlay ? 'accent' : 'neutral'}
      onPress={file.overlay ? showOnMap : undefined}
      trailing={
        <>
          {file.overlay && (
            <Switch
              label={t('files.drawOnMap', { name: file.name })}
              isOn={isEnabled}
              onChange={setEnabled}
            />
          )}
          {menuButton}
        </>
      }
    />
  );
}
