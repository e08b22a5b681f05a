import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles, radius, spacing } from '../../style/theme';
import type { RemoteApiCall } from '../../types/settings';
import { formatCurlExample } from '../../utils/remoteApiText';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface CurlExampleSectionProps {
  baseUrl: string;
  call: RemoteApiCall;
  token: string;
}

export function CurlExampleSection({ baseUrl, call, token }: CurlExampleSectionProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Section title={t('developer.example.title')} footnote={t('developer.example.footnote')}>
      <View style={styles.content}>
        <View style={styles.command}>
          <Text variant="caption" isMonospace>
            {formatCurlExample(baseUrl, call, t('developer.example.tokenPlaceholder'))}
          </Text>
        </View>
        <Button
          title={t('developer.example.copy')}
          icon="content-copy"
          variant="text"
          isCompact
          onPress={() => copyText(formatCurlExample(baseUrl, call, token))}
        />
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  content: { padding: spacing.md, paddingBottom: spacing.xs, gap: spacing.xs },
  command: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colours.surfaceSubtle },
}));
