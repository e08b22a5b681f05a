import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SOURCE_NAMES } from '../../config/sourceNames';
import { useOpenLink } from '../../hooks/detail/useOpenLink';
import type { WaypointDetail } from '../../services/detail/detailService';
import { spacing } from '../../style/theme';
import { formatDay } from '../../utils/days';
import { extractText } from '../../utils/html';
import { getHost, getSafeLink } from '../../utils/links';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface ListingCreditProps {
  detail: WaypointDetail;
}

/** The listing's dates, its attribution and the link to it. */
export function ListingCredit({ detail: { waypoint, details } }: ListingCreditProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const link = getSafeLink(details.url);
  const facts = [
    waypoint.kind === 'cache' && waypoint.sourceId && SOURCE_NAMES[waypoint.sourceId],
    waypoint.hiddenDate && t('detail.description.hidden', { date: formatDay(waypoint.hiddenDate) }),
    waypoint.listedAt && t('detail.description.updated', { date: formatDay(waypoint.listedAt) }),
  ];
  const lines = [facts.filter(Boolean).join(' · '), extractText(details.attribution ?? '').trim()];
  return (
    <View style={styles.container}>
      {link && getHost(link) !== '' && (
        // The title names the link's own host, because a file can pair any code with any address.
        <Button
          title={t('detail.description.openListing', { source: getHost(link) })}
          icon="open-in-new"
          variant="secondary"
          isCompact
          onPress={() => openLink(link)}
        />
      )}
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" colour="textMuted" isCentred>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
