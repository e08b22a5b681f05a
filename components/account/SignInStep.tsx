import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../style/theme';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';

interface SignInStepProps {
  icon: IconName;
  heading: string;
  message: string;
  action: ButtonProps;
  children: ReactNode;
}

export function SignInStep({ icon, heading, message, action, children }: SignInStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen title={t('accounts.signIn.title')} isForm footer={<Button {...action} />}>
      <ScrollContent>
        {!isOnline && <Banner icon="cloud-off" message={t('accounts.offline')} />}
        <View style={styles.introduction}>
          <IconTile name={icon} />
          <Text role="heading" variant="title">
            {heading}
          </Text>
          <Text colour="textMuted">{message}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.sm },
});
