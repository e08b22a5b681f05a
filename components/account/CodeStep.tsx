import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../config/backend';
import { showMessage } from '../../contexts/snackbarStore';
import { type SentCode, useCodeRequest } from '../../hooks/sources/useCodeRequest';
import { useCountdown } from '../../hooks/sources/useCountdown';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { getErrorMessage, reportError } from '../../services/errors';
import { sizes, spacing } from '../../style/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ sentCode, onResent, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [code, setCode] = useState('');
  const remainingSeconds = useCountdown(sentCode.sentAt, sentCode.resendAfterSeconds);

  const verification = useServiceMutation(
    ({ session }, digits: string) => session.signIn(sentCode.email, digits),
    {
      onSuccess: () => navigation.goBack(),
      onError: reportError,
    },
  );
  const resend = useCodeRequest((newCode) => {
    setCode('');
    onResent(newCode);
    showMessage(t('accounts.signIn.resent'));
  });

  function changeCode(text: string): void {
    if (verification.isPending) return;
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    resend.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  }

  const error = verification.error ?? resend.error;
  return (
    <SignInStep
      icon="mark-email-unread"
      heading={t('accounts.signIn.codeHeading')}
      message={t('accounts.signIn.codeMessage', { email: sentCode.email })}
      action={{
        title: t('accounts.signIn.title'),
        isDisabled: code.length < SIGN_IN_CODE_LENGTH,
        isLoading: verification.isPending,
        onPress: () => verification.mutate(code),
      }}
    >
      <TextField
        label={t('accounts.signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoFocus
        isMonospace
        value={code}
        error={error && getErrorMessage(error)}
        onChangeText={changeCode}
        style={styles.code}
      />
      <View>
        {remainingSeconds > 0 ? (
          <View style={styles.countdown}>
            <Text variant="subhead" colour="textMuted" isCentred>
              {t('accounts.signIn.resendIn', { count: remainingSeconds })}
            </Text>
          </View>
        ) : (
          <Button
            variant="text"
            title={t('accounts.signIn.resend')}
            isLoading={resend.isPending}
            onPress={() => {
              verification.reset();
              resend.mutate(sentCode.email);
            }}
          />
        )}
        <Button variant="text" title={t('accounts.signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, letterSpacing: spacing.sm, textAlign: 'center' },
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
