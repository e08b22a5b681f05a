import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNote } from '../../hooks/detail/useNote';
import { useOwnLogs } from '../../hooks/detail/useWaypointLogs';
import { useTarget } from '../../hooks/map/useTarget';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WaypointDetail } from '../../services/detail/detailService';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { spacing } from '../../style/theme';
import { ChildFormulaSection } from '../formula/ChildFormulaSection';
import { FormulaWarningBadge } from '../formula/FormulaWarningBadge';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { WaypointIcon } from '../waypoint/WaypointIcon';
import { ChildrenTab } from './ChildrenTab';
import { CoordinatesBlock } from './CoordinatesBlock';
import { DescriptionTab } from './DescriptionTab';
import { DetailActions } from './DetailActions';
import { DetailHeader } from './DetailHeader';
import { DetailStats } from './DetailStats';
import { HtmlProvider } from './HtmlProvider';
import { LogsTab } from './LogsTab';
import { NoteTab } from './NoteTab';

type DetailTab = 'description' | 'waypoints' | 'logs' | 'notes';

/** What the sheet over the map needs in order to rest at the summary and expand to the rest. */
export interface DetailSheetControls {
  /** False until the sheet first expands, so that tapping a pin lays out no HTML. */
  isContentMounted: boolean;
  onSummaryLayout(height: number): void;
  expand(): void;
}

interface WaypointDetailViewProps {
  detail: WaypointDetail;
  sheet?: DetailSheetControls;
  onSelectWaypoint: (waypointId: string) => void;
  onClose: () => void;
}

/** Goes inside a scroll view. Give it the waypoint's id as its key. */
export function WaypointDetailView({
  detail,
  sheet,
  onSelectWaypoint,
  onClose,
}: WaypointDetailViewProps): ReactElement {
  const { waypoint, parent, formula } = detail;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { setTarget } = useTarget();
  const ownLogs = useOwnLogs(waypoint.id).data ?? [];
  const note = useNote(detail.details);
  const [tab, setTab] = useState<DetailTab>('description');

  const tabs: DetailTab[] =
    waypoint.kind === 'child' ? ['description', 'notes'] : ['description', 'waypoints', 'logs', 'notes'];
  const counts = {
    description: 0,
    waypoints: detail.children.length,
    logs: detail.listingLogCount + ownLogs.length,
    notes: 0,
  };

  function getTabTitle(value: DetailTab): string {
    const title = t(`detail.tabs.${value}`);
    if (value === 'notes' && note.text !== '') return t('detail.tabs.withMark', { title });
    return counts[value] > 0 ? t('detail.tabs.withCount', { title, count: counts[value] }) : title;
  }

  function showTarget(waypointId: string): void {
    setTarget(waypointId);
    if (sheet) onClose();
    else navigation.showMap();
  }

  function editCoordinates(): void {
    if (parent && formula !== null)
      navigation.push('Formula', { parentId: parent.id, waypointId: waypoint.id });
    else navigation.push('WaypointEdit', { waypointId: waypoint.id });
  }

  return (
    <View style={{ paddingBottom: bottom + spacing.xl }}>
      <View
        style={[styles.section, sheet && styles.sheetSummary]}
        onLayout={(event) => sheet?.onSummaryLayout(event.nativeEvent.layout.height)}
      >
        <DetailHeader detail={detail} onClose={sheet && onClose} />
        <Divider />
        {parent ? (
          <View style={styles.parent}>
            <Row
              title={getDisplayName(parent)}
              subtitle={t('detail.partOf', { code: parent.code })}
              leading={<WaypointIcon waypoint={parent} />}
              hasChevron
              onPress={() => onSelectWaypoint(parent.id)}
            />
          </View>
        ) : (
          <DetailStats waypoint={waypoint} />
        )}
        <CoordinatesBlock waypoint={waypoint} onEdit={editCoordinates} />
        {parent && formula !== null && <FormulaWarningBadge cache={parent} formula={formula} />}
        <DetailActions detail={detail} onSetTarget={showTarget} onDeleted={onClose} />
        <SegmentedControl
          label={t('detail.tabs.label')}
          options={tabs.map((value) => ({ value, title: getTabTitle(value) }))}
          value={tab}
          onChange={(value) => {
            setTab(value);
            sheet?.expand();
          }}
        />
      </View>
      {(sheet?.isContentMounted ?? true) && (
        <HtmlProvider>
          <View style={styles.section}>
            {tab === 'description' && <DescriptionTab detail={detail} />}
            {tab === 'description' && parent && (
              <ChildFormulaSection cache={parent} child={waypoint} formula={formula} />
            )}
            {tab === 'waypoints' && (
              <ChildrenTab detail={detail} onSelectWaypoint={onSelectWaypoint} onSetTarget={showTarget} />
            )}
            {tab === 'logs' && <LogsTab detail={detail} ownLogs={ownLogs} />}
            {tab === 'notes' && <NoteTab note={note} />}
          </View>
        </HtmlProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.md },
  sheetSummary: { paddingTop: spacing.xs },
  parent: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
