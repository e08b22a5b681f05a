import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSnackbarStore } from '../contexts/snackbarStore';

/**
 * While the caller's screen is on top, messages appear at least reservedHeight above the window's bottom edge,
 * and leave reservedWidth free on the right.
 */
export function useSnackbarInset(reservedHeight: number, reservedWidth = 0): void {
  useFocusEffect(
    useCallback(() => {
      useSnackbarStore.setState({ reservedHeight, reservedWidth });
      return () => useSnackbarStore.setState({ reservedHeight: 0, reservedWidth: 0 });
    }, [reservedHeight, reservedWidth]),
  );
}
