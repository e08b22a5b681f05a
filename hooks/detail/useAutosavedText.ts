import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setUnsavedText, useUnsavedTextStore } from '../../contexts/unsavedTextStore';
import { getErrorMessage } from '../../services/errors';
import type { Services } from '../../services/startServices';
import { useServiceMutation } from '../useServiceMutation';

export interface AutosavedText {
  text: string;
  /** Text for the user while the last write has failed. */
  error: string | null;
  setText(text: string): void;
  retry(): void;
}

/**
 * Writes on every change, so that closing the screen or the app loses nothing. Writes run in order.
 * key identifies the field across screens.
 */
export function useAutosavedText(
  key: string,
  storedText: string,
  write: (services: Services, text: string) => Promise<void>,
): AutosavedText {
  const { t } = useTranslation();
  const unsavedText = useUnsavedTextStore((state) => state[key]);
  const mutation = useServiceMutation(async (services, text: string) => {
    try {
      await write(services, text);
      setUnsavedText(key, undefined);
    } catch (error) {
      setUnsavedText(key, { text, error });
      throw error;
    }
  });
  const [draft, setDraft] = useState<string | null>(null);
  // Once the draft is stored, the field follows changes that other screens make.
  if (draft === storedText && mutation.isSuccess && mutation.variables === draft) setDraft(null);
  // The text of a failed write moves to the store, where another screen can save or replace it.
  if (mutation.isError && mutation.variables === draft) setDraft(null);

  function setText(newText: string): void {
    setDraft(newText);
    mutation.mutate(newText);
  }

  const text = draft ?? unsavedText?.text ?? storedText;
  return {
    text,
    error: unsavedText ? t('detail.note.notSaved', { reason: getErrorMessage(unsavedText.error) }) : null,
    setText,
    retry: () => setText(text),
  };
}
