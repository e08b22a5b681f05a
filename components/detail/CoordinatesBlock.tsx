import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles, radius, spacing, useTheme } from '../../style/theme';
import {
  COORDINATE_FORMATS,
  formatCoordinates,
  getCoordinatesKey,
  keepHalvesUnbroken,
  toCoordinates,
} from '../../utils/coordinates';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { Text } from '../ui/Text';
import { LiveDistance } from './LiveDistance';

interface CoordinatesBlockProps {
  waypoint: Waypoint;
  onEdit: () => void;
}

export function CoordinatesBlock({ waypoint, onEdit }: CoordinatesBlockProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colours } = useTheme();
  const copyText = useCopyText();
  const [isCopyMenuOpen, setIsCopyMenuOpen] = useState(false);
  const original = toCoordinates(waypoint.lat, waypoint.lon);
  const corrected = toCoordinates(waypoint.correctedLat, waypoint.correctedLon);
  const displayed = corrected ?? original;

  const copyOptions = displayed
    ? COORDINATE_FORMATS.map((format) => ({
        title: formatCoordinates(displayed, format),
        subtitle: t(`detail.coordinates.formats.${format}`),
      }))
    : [];
  if (corrected && original && getCoordinatesKey(corrected) !== getCoordinatesKey(original)) {
    copyOptions.push({ title: formatCoordinates(original), subtitle: t('detail.coordinates.original') });
  }

  return (
    <View style={styles.block}>
      <View style={styles.lines}>
        <Text variant="caption" colour="textMuted">
          {t(corrected ? 'detail.coordinates.corrected' : 'detail.coordinates.title')}
          {/* A child has no row of facts to hold its distance. */}
          {waypoint.parentId !== null && displayed && (
            <>
              {' · '}
              <LiveDistance coordinates={displayed} />
            </>
          )}
        </Text>
        <Text variant="subhead" colour={corrected ? 'link' : 'text'} isMonospace={displayed !== null}>
          {displayed ? keepHalvesUnbroken(formatCoordinates(displayed)) : t('detail.coordinates.unknown')}
        </Text>
        {corrected && original && (
          <>
            <Text variant="caption" colour="textMuted" style={styles.secondLabel}>
              {t('detail.coordinates.original')}
            </Text>
            <Text variant="subhead" colour="textMuted" isMonospace>
              {keepHalvesUnbroken(formatCoordinates(original))}
            </Text>
          </>
        )}
      </View>
      {displayed && (
        <IconButton
          icon="content-copy"
          size={20}
          label={t('detail.coordinates.copy')}
          colour={colours.primary}
          onPress={() => setIsCopyMenuOpen(true)}
        />
      )}
      <IconButton
        icon="edit"
        size={20}
        label={t('detail.coordinates.edit')}
        colour={colours.primary}
        onPress={onEdit}
      />
      <MenuSheet
        isOpen={isCopyMenuOpen}
        onClose={() => setIsCopyMenuOpen(false)}
        title={t('detail.coordinates.copy')}
        items={copyOptions.map((option) => ({
          ...option,
          icon: 'content-copy',
          onPress: () => copyText(option.title),
        }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  block: {
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colours.surfaceSubtle,
    flexDirection: 'row',
    alignItems: 'center',
  },
  lines: { flex: 1, paddingVertical: 10 },
  secondLabel: { marginTop: 2 },
}));
