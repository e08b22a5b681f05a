import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTokenReplacement } from '../../hooks/developer/useRemoteApi';
import { useCopyText } from '../../hooks/useCopyText';
import type { RemoteApiStatus } from '../../services/remoteApi';
import { useTheme } from '../../style/theme';
import { maskToken } from '../../utils/remoteApiText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const ICON_SIZE = 22;

const STATE_COLOURS = {
  stopped: 'textMuted',
  listening: 'successText',
  portInUse: 'dangerText',
  failed: 'dangerText',
} as const;

interface ConnectionSectionProps {
  status: RemoteApiStatus;
}

export function ConnectionSection({
  status: { state, baseUrl, token },
}: ConnectionSectionProps): ReactElement {
  const { t } = useTranslation();
  const iconProps = { colour: useTheme().colours.primary, size: ICON_SIZE };
  const copyText = useCopyText();
  const replaceToken = useTokenReplacement();

  return (
    <Section title={t('developer.connection.title')}>
      {baseUrl ? (
        <Row
          title={baseUrl}
          isTitleMonospace
          subtitle={t(`developer.states.${state}`)}
          subtitleColour={STATE_COLOURS[state]}
          trailing={
            <IconButton
              {...iconProps}
              icon="content-copy"
              label={t('developer.connection.copy')}
              onPress={() => copyText(baseUrl)}
            />
          }
        />
      ) : (
        <Row
          icon="wifi-off"
          tone="warning"
          title={t('developer.connection.noNetwork')}
          subtitle={t('developer.connection.noNetworkHint')}
        />
      )}
      <Row
        title={maskToken(token)}
        isTitleMonospace
        subtitle={t('developer.token.title')}
        trailing={
          <>
            <IconButton
              {...iconProps}
              icon="refresh"
              label={t('developer.token.replace')}
              onPress={replaceToken}
            />
            <IconButton
              {...iconProps}
              icon="content-copy"
              label={t('developer.token.copy')}
              onPress={() => copyText(token)}
            />
          </>
        }
      />
    </Section>
  );
}
