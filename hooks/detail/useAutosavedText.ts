import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Writes on every change, so that closing the screen or the app loses nothing. Writes run in order. */
export function useAutosavedText(
  storedText: string,
  write: (services: Services, text: string) => Promise<void>,
): AutosavedText {
  const { t } = useTranslation();
  const mutation = useServiceMutation(write);
  const [draft, setDraft] = useState<string | null>(null);
  // Once the draft is stored, the field follows changes that other screens make.
  if (draft === storedText && mutation.isSuccess && mutation.variables === draft) setDraft(null);

  const text = draft ?? storedText;
  return {
    text,
    error: mutation.error && t('detail.note.notSaved', { reason: getErrorMessage(mutation.error) }),
    setText(newText) {
      setDraft(newText);
      mutation.mutate(newText);
    },
    retry: () => mutation.mutate(text),
  };
}
