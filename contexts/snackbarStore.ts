import { create } from 'zustand';

import { reportError } from '../services/errors';

export interface SnackbarMessage {
  id: number;
  text: string;
  action?: { title: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** The points above the window's bottom edge that the top screen keeps free of messages. */
  reservedHeight: number;
  reservedWidth: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  message: null,
  reservedHeight: 0,
  reservedWidth: 0,
}));

let lastMessageId = 0;

export function showMessage(text: string, action?: SnackbarMessage['action']): void {
  useSnackbarStore.setState({ message: { id: ++lastMessageId, text, action } });
}

export function showError(error: unknown): void {
  showMessage(reportError(error));
}

export function dismissMessage(id: number): void {
  useSnackbarStore.setState(({ message }) => ({ message: message?.id === id ? null : message }));
}
