import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type SentCode, useCodeRequest } from '../../hooks/sources/useCodeRequest';
import { BackendError } from '../../services/backend/BackendError';
import { getErrorMessage } from '../../services/errors';
import { TextField } from '../ui/TextField';
import { SignInStep } from './SignInStep';

const emailSchema = z.email();

interface EmailStepProps {
  initialEmail: string;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const request = useCodeRequest(onSent);
  const invalidMessage = t('accounts.signIn.emailInvalid');
  const formik = useFormik({
    initialValues: { email: initialEmail },
    validate: ({ email }) => (emailSchema.safeParse(email.trim()).success ? {} : { email: invalidMessage }),
    onSubmit: ({ email }) => request.mutate(email.trim().toLowerCase()),
  });

  function getError(): string | null {
    if (formik.submitCount > 0 && formik.errors.email) return formik.errors.email;
    // The message of invalidRequest is for developers.
    if (request.error instanceof BackendError && request.error.code === 'invalidRequest')
      return invalidMessage;
    return request.error && getErrorMessage(request.error);
  }

  return (
    <SignInStep
      icon="alternate-email"
      heading={t('accounts.signIn.emailHeading')}
      message={t('accounts.signIn.emailMessage')}
      action={{
        title: t('accounts.signIn.sendCode'),
        isLoading: request.isPending,
        onPress: formik.handleSubmit,
      }}
    >
      <TextField
        label={t('accounts.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        value={formik.values.email}
        error={getError()}
        onChangeText={formik.handleChange('email')}
        onSubmitEditing={() => formik.handleSubmit()}
      />
    </SignInStep>
  );
}
