import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertTextToHtml } from '../../services/detail/convertToHtml';
import type { WaypointDetail } from '../../services/detail/detailService';
import { spacing } from '../../style/theme';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';
import { HintCard } from '../waypoint/HintCard';
import { describeAttribute } from './attributePresentation';
import { HtmlText } from './HtmlText';
import { ListingCredit } from './ListingCredit';

interface DescriptionTabProps {
  detail: WaypointDetail;
}

function toHtml(text: string, isHtml: boolean): string {
  return isHtml ? text.trim() : convertTextToHtml(text);
}

export function DescriptionTab({ detail }: DescriptionTabProps): ReactElement {
  const { details } = detail;
  const { t } = useTranslation();
  const descriptions = useMemo(
    () =>
      [
        toHtml(details.shortDescription, details.isShortDescriptionHtml),
        toHtml(details.description, details.isDescriptionHtml),
      ].filter(Boolean),
    [details],
  );
  return (
    <View style={styles.container}>
      {descriptions.map((html, index) => (
        <HtmlText key={index} html={html} />
      ))}
      {descriptions.length === 0 && !detail.parent && (
        <Text colour="textMuted">{t('detail.description.empty')}</Text>
      )}
      {details.hint !== '' && <HintCard hint={details.hint} />}
      {details.attributes.length > 0 && (
        <ChipGroup>
          {details.attributes.map((attribute, index) => (
            <Chip key={index} {...describeAttribute(attribute)} />
          ))}
        </ChipGroup>
      )}
      {!detail.parent && <ListingCredit detail={detail} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
