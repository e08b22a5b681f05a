import { create } from 'zustand';

export interface DialogOptions {
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
}

export interface DialogInput {
  label: string;
  initialValue?: string;
  maxLength?: number;
  /** Receives the trimmed text, which is never empty. Returns the error for the user, or null. */
  validate?: (text: string) => string | null;
}

export interface DialogRequest extends DialogOptions {
  input?: DialogInput;
  /** Receives null when the user cancels. */
  close(text: string | null): void;
}

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

function showDialog(options: DialogOptions & { input?: DialogInput }): Promise<string | null> {
  useDialogStore.getState().request?.close(null);
  return new Promise((resolve) => {
    function close(text: string | null): void {
      useDialogStore.setState({ request: null });
      resolve(text);
    }
    useDialogStore.setState({ request: { ...options, close } });
  });
}

export async function askForConfirmation(options: DialogOptions): Promise<boolean> {
  return (await showDialog(options)) !== null;
}

/** Returns the trimmed text, or null when the user cancels. */
export function askForText(options: DialogOptions & { input: DialogInput }): Promise<string | null> {
  return showDialog(options);
}
