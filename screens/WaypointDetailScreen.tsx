import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DeletedWaypointState } from '../components/detail/DeletedWaypointState';
import { WaypointDetailView } from '../components/detail/WaypointDetailView';
import { IconButton } from '../components/ui/IconButton';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useDetailMenuItems } from '../hooks/detail/useDetailMenuItems';
import { useShareWaypoint } from '../hooks/detail/useShareWaypoint';
import { useWaypointDetail } from '../hooks/detail/useWaypointDetail';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import type { ScreenProps } from '../types/navigation';

export function WaypointDetailScreen({ route }: ScreenProps<'WaypointDetail'>): ReactElement {
  const { waypointId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareWaypoint = useShareWaypoint();
  const scrollViewRef = useScrollToFocusedInput();
  const query = useWaypointDetail(waypointId);
  const detail = query.data;
  const menuItems = useDetailMenuItems(detail, navigation.goBack);
  return (
    <Screen
      title={detail?.waypoint.code ?? t('detail.title')}
      menuItems={menuItems}
      headerActions={
        detail && (
          <IconButton icon="share" label={t('detail.actions.share')} onPress={() => shareWaypoint(detail)} />
        )
      }
    >
      <QueryState query={query}>
        {() =>
          detail ? (
            <ScrollView key={waypointId} ref={scrollViewRef} keyboardShouldPersistTaps="handled">
              <WaypointDetailView
                detail={detail}
                onSelectWaypoint={(id) => navigation.push('WaypointDetail', { waypointId: id })}
                onClose={navigation.goBack}
              />
            </ScrollView>
          ) : (
            <DeletedWaypointState onClose={navigation.goBack} />
          )
        }
      </QueryState>
    </Screen>
  );
}
