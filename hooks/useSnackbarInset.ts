import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSnackbarStore } from '../contexts/snackbarStore';

/** While the caller's screen is on top, messages appear at least reservedHeight above the window's bottom edge. */
export function useSnackbarInset(reservedHeight: number): void {
  useFocusEffect(
    useCallback(() => {
      useSnackbarStore.setState({ reservedHeight });
      return () => useSnackbarStore.setState({ reservedHeight: 0 });
    }, [reservedHeight]),
  );
}
