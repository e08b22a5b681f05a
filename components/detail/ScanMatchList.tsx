import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScanMatch } from '../../hooks/detail/useScan';
import { useSettings } from '../../hooks/useSettings';
import { formatContext, type ScanResult } from '../../services/detail/scanDescriptions';
import { spacing } from '../../style/theme';
import { formatCoordinates } from '../../utils/coordinates';
import { formatDistance } from '../../utils/formatting';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

interface ScanMatchListProps {
  result: ScanResult;
  selectedMatches: ScanMatch[];
  onChange: (selectedMatches: ScanMatch[]) => void;
}

export function ScanMatchList({ result, selectedMatches, onChange }: ScanMatchListProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { positions, formulas, existingCount, omittedCount } = result;
  // A string is a line of text between the rows.
  const items: (ScanMatch | string)[] = [
    ...(positions.length > 0 ? [t('scan.positionCount', { count: positions.length }), ...positions] : []),
    ...(formulas.length > 0 ? [t('scan.formulaCount', { count: formulas.length }), ...formulas] : []),
    ...(existingCount > 0 ? [t('scan.existingCount', { count: existingCount })] : []),
    ...(omittedCount > 0 ? [t('scan.omittedCount', { count: omittedCount })] : []),
  ];

  function renderMatch(match: ScanMatch): ReactElement {
    const isChecked = selectedMatches.includes(match);
    const distanceM = 'formula' in match ? null : match.distanceM;
    const words = formatContext(match.context);
    const subtitleParts = [
      words && t('scan.context', { words }),
      distanceM !== null && t('scan.fromCache', { distance: formatDistance(distanceM, units) }),
    ];
    return (
      <>
        <ChoiceRow
          role="checkbox"
          title={'formula' in match ? match.formula : formatCoordinates(match.coordinates)}
          isTitleMonospace
          subtitle={subtitleParts.filter(Boolean).join('\n')}
          isChecked={isChecked}
          onPress={() =>
            onChange(
              isChecked ? selectedMatches.filter((other) => other !== match) : [...selectedMatches, match],
            )
          }
        />
        <Divider />
      </>
    );
  }

  return (
    <FlashList
      data={items}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="subhead" colour="textMuted" style={styles.text}>
            {item}
          </Text>
        ) : (
          renderMatch(item)
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
