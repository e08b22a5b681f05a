import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '../../config/waypointLimits';
import { spacing } from '../../style/theme';
import { SearchField } from '../ui/SearchField';

interface WaypointSearchFieldProps {
  search: string;
  totalCount: number | undefined;
  /** Called once the user pauses, so that no query runs for each letter. */
  onChange: (search: string) => void;
}

export function WaypointSearchField({
  search,
  totalCount,
  onChange,
}: WaypointSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [pendingText, setPendingText] = useState<string | null>(null);
  const submitText = useEffectEvent((text: string) => {
    onChange(text);
    setPendingText(null);
  });

  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => submitText(pendingText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <SearchField
      aria-label={t('waypoints.search')}
      placeholder={totalCount ? t('waypoints.searchCount', { count: totalCount }) : t('waypoints.search')}
      value={pendingText ?? search}
      onChangeText={setPendingText}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
