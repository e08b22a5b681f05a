import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanMatchList } from '../components/detail/ScanMatchList';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { showMessage } from '../contexts/snackbarStore';
import { type ScanMatch, useAddScanMatches, useScanResult } from '../hooks/detail/useScan';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { ScreenProps } from '../types/navigation';

export function ScanResultScreen({ route }: ScreenProps<'ScanResult'>): ReactElement {
  const { waypointId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useScanResult(waypointId);
  const [chosenMatches, setChosenMatches] = useState<ScanMatch[] | null>(null);
  const addMutation = useAddScanMatches(waypointId, (matches) => {
    showMessage(t('scan.added', { count: matches.length }));
    navigation.goBack();
  });

  const matches = query.data ? [...query.data.positions, ...query.data.formulas] : [];
  const selectedMatches = matches.filter(
    (match) => chosenMatches?.includes(match) ?? ('formula' in match || match.isSuggested),
  );
  const hasMatches = matches.length > 0;

  return (
    <Screen
      title={t('scan.title')}
      isForm
      menuItems={[
        hasMatches && {
          title: t('scan.selectAll'),
          icon: 'done-all',
          onPress: () => setChosenMatches(matches),
        },
        hasMatches && {
          title: t('scan.selectNone'),
          icon: 'remove-done',
          onPress: () => setChosenMatches([]),
        },
      ]}
      footer={
        hasMatches && (
          <Button
            title={t('scan.add', { count: selectedMatches.length })}
            isDisabled={selectedMatches.length === 0}
            isLoading={addMutation.isPending || addMutation.isSuccess}
            onPress={() => addMutation.mutate(selectedMatches)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(result) =>
          hasMatches ? (
            <ScanMatchList result={result} selectedMatches={selectedMatches} onChange={setChosenMatches} />
          ) : (
            <EmptyState
              icon={result.existingCount > 0 ? 'done-all' : 'manage-search'}
              title={t(result.existingCount > 0 ? 'scan.nothingNew.title' : 'scan.empty.title')}
              message={t(result.existingCount > 0 ? 'scan.nothingNew.message' : 'scan.empty.message')}
              actions={[
                {
                  title: t('detail.actions.addChild'),
                  icon: 'add-location-alt',
                  onPress: () => navigation.replace('WaypointEdit', { parentId: waypointId }),
                },
                {
                  title: t('detail.actions.addFormula'),
                  icon: 'functions',
                  onPress: () => navigation.replace('Formula', { parentId: waypointId }),
                },
              ]}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
