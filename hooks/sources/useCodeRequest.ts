import type { UseMutationResult } from '@tanstack/react-query';

import { reportError } from '../../services/errors';
import { useServiceMutation } from '../useServiceMutation';

export interface SentCode {
  email: string;
  /** Milliseconds since the epoch. */
  sentAt: number;
  resendAfterSeconds: number;
}

/** The mutation's input is the email address. The caller shows its error. */
export function useCodeRequest(
  onSent: (sentCode: SentCode) => void,
): UseMutationResult<SentCode, Error, string> {
  return useServiceMutation(
    async ({ session }, email: string) => {
      const { resendAfterSeconds } = await session.requestCode(email);
      return { email, resendAfterSeconds, sentAt: Date.now() };
    },
    { onSuccess: onSent, onError: reportError },
  );
}
