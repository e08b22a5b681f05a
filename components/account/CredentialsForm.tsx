import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SOURCE_NAMES } from '../../config/sourceNames';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { getErrorMessage, reportError } from '../../services/errors';
import type { SourceId } from '../../types/source';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const EMPTY_CREDENTIALS = { username: '', password: '' };

interface CredentialsFormProps {
  sourceId: SourceId;
  onConnected: () => void;
}

export function CredentialsForm({ sourceId, onConnected }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const connection = useServiceMutation(
    ({ sources }, { username, password }: typeof EMPTY_CREDENTIALS) =>
      sources.connectWithPassword(sourceId, { username: username.trim(), password }),
    { onSuccess: onConnected, onError: reportError },
  );
  const formik = useFormik({
    initialValues: EMPTY_CREDENTIALS,
    validate: ({ username, password }) => ({
      ...(username.trim() === '' && { username: t('accounts.credentials.usernameRequired') }),
      ...(password === '' && { password: t('accounts.credentials.passwordRequired') }),
    }),
    onSubmit: (values) => connection.mutate(values),
  });
  const errors = formik.submitCount > 0 ? formik.errors : {};

  return (
    <>
      <Text colour="textMuted">{t('accounts.credentials.message', { source: SOURCE_NAMES[sourceId] })}</Text>
      <TextField
        label={t('accounts.credentials.username')}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        value={formik.values.username}
        error={errors.username}
        onChangeText={formik.handleChange('username')}
      />
      <TextField
        label={t('accounts.credentials.password')}
        autoComplete="current-password"
        autoCapitalize="none"
        secureTextEntry
        returnKeyType="go"
        value={formik.values.password}
        error={errors.password ?? (connection.error && getErrorMessage(connection.error))}
        onChangeText={formik.handleChange('password')}
        onSubmitEditing={() => formik.handleSubmit()}
      />
      <Button title={t('accounts.connect')} isLoading={connection.isPending} onPress={formik.handleSubmit} />
    </>
  );
}
