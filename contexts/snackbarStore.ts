import { create } from 'zustand';

import { reportError } from '../services/errors';

export interface SnackbarMessage {
  id: number;
  text: string;
  action?: { title: string; onPress: () => void };
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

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
