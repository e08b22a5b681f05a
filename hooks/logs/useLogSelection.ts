import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { showError } from '../../contexts/snackbarStore';
import type { LogGroup } from '../../types/log';
import { useBackButton } from '../useBackButton';
import { useServices } from '../useServices';

export interface LogSelectionControls {
  /** null when the screen is not selecting. */
  selectedIds: string[] | null;
  start(): void;
  stop(): void;
  /** Stops selecting when action took effect. */
  stopAfter(action: Promise<boolean>): void;
  toggle(logId: string): void;
  selectAll(): void;
}

export function useLogSelection(group: LogGroup): LogSelectionControls {
  const { logs } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const stop = (): void => setSelectedIds(null);
  useBackButton(useIsFocused() && selectedIds !== null, stop);

  return {
    selectedIds,
    start: () => setSelectedIds([]),
    stop,
    stopAfter: (action) => void action.then((hasTakenEffect) => hasTakenEffect && stop()),
    toggle: (logId) =>
      setSelectedIds((ids) =>
        ids?.includes(logId) ? ids.filter((id) => id !== logId) : [...(ids ?? []), logId],
      ),
    selectAll: () => void logs.listIds(group).then(setSelectedIds, showError),
  };
}
