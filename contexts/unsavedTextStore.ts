import { create } from 'zustand';

export interface UnsavedText {
  text: string;
  error: unknown;
}

/** Typed text whose last write failed, by field key. It outlives the screen, so that leaving loses nothing. */
export const useUnsavedTextStore = create<Record<string, UnsavedText | undefined>>(() => ({}));

/** undefined removes the entry. */
export function setUnsavedText(key: string, unsavedText: UnsavedText | undefined): void {
  if (useUnsavedTextStore.getState()[key] !== unsavedText)
    useUnsavedTextStore.setState({ [key]: unsavedText });
}
