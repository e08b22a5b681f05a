import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListMenuItems } from '../../hooks/lists/useListMenuItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useResultMenuItems } from '../../hooks/waypoints/useResultMenuItems';
import { spacing, useTheme } from '../../style/theme';
import { EMPTY_FILTER, restrictToList } from '../../types/filter';
import type { ListSummary } from '../../types/list';
import { MenuButton } from '../ui/MenuButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { getListSymbol } from './listSymbols';

interface OwnListRowProps {
  list: ListSummary;
}

export function OwnListRow({ list }: OwnListRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useAppNavigation();
  const { id, name, waypointCount, foundCount } = list;
  const hasMembers = waypointCount > 0;
  const resultItems = useResultMenuItems(restrictToList(EMPTY_FILTER, id), name);
  const listItems = useListMenuItems(list, hasMembers);
  const subtitle = hasMembers
    ? t('lists.foundProgress', { foundCount, waypointCount })
    : t('lists.noMembers');
  return (
    <Row
      {...getListSymbol(id)}
      title={name}
      subtitle={subtitle}
      onPress={() => navigation.push('Waypoints', { listId: id })}
      trailing={
        <MenuButton
          title={name}
          label={t('lists.optionsFor', { name })}
          colour={colours.textMuted}
          items={[...(hasMembers ? resultItems : []), ...listItems]}
        />
      }
    >
      {hasMembers && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar label={subtitle} progress={foundCount / waypointCount} colour={colours.success} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
