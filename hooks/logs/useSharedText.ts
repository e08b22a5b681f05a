import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError, showMessage } from '../../contexts/snackbarStore';
import type { LogEntry } from '../../services/logs/logQueries';
import { useAppNavigation } from '../useAppNavigation';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';
import { useServices } from '../useServices';
import { useLogActions } from './useLogActions';

export interface SharedTextControls {
  text: string;
  setText(text: string): void;
  /** The text as the oldest log would get it. */
  preview: string | undefined;
  isApplying: boolean;
  applyText(options: { replacesExistingText: boolean; isSent: boolean }): void;
}

/** The text for many logs at once. It is stored as it is typed. entries are newest first. */
export function useSharedText(entries: LogEntry[], initialText: string): SharedTextControls {
  const { t } = useTranslation();
  const { logTemplates } = useServices();
  const navigation = useAppNavigation();
  const { sendLogs } = useLogActions();
  const [text, setLocalText] = useState(initialText);
  const logIds = entries.map(({ log }) => log.id);
  const oldest = entries.at(-1);

  const preview = useServiceQuery({
    key: ['sharedTextPreview', oldest?.log.id, text],
    topics: [],
    keepsPreviousData: true,
    load: async () => (oldest ? logTemplates.fill(text, { ...oldest.log, waypoint: oldest.waypoint }) : text),
  });

  const apply = useServiceMutation(
    async ({ logs }, options: Parameters<SharedTextControls['applyText']>[0]) => {
      const count = await logs.applyText(logIds, text, options);
      showMessage(t('logs.sharedText.applied', { count }));
      if (options.isSent) await sendLogs({ logIds });
    },
    { onSuccess: () => navigation.goBack() },
  );

  return {
    text,
    setText(newText) {
      setLocalText(newText);
      logTemplates.storeSharedText(newText).catch(showError);
    },
    preview: preview.data,
    isApplying: apply.isPending,
    applyText: apply.mutate,
  };
}
