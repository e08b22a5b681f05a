import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image } from 'react-native';

import { ImageConsentContext } from '../../contexts/ImageConsentContext';
import { useImageSize } from '../../hooks/detail/useImageSize';
import { useOpenLink } from '../../hooks/detail/useOpenLink';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles, radius, spacing, useTheme } from '../../style/theme';
import { getHost } from '../../utils/links';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface HtmlImageProps {
  uri: string;
  alt: string;
}

/** A request tells the image's server that the user opened the cache, so a remote image waits for a tap. */
export function HtmlImage({ uri, alt }: HtmlImageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colours } = useTheme();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const isRemote = !uri.startsWith('data:');
  const size = useImageSize(uri, useContext(ImageConsentContext) || !isRemote);
  const title = alt.trim() || t('detail.pictures.picture');

  if (size.data) {
    const { width, height } = size.data;
    return (
      <Image
        source={{ uri }}
        accessible
        role="img"
        aria-label={title}
        resizeMode="contain"
        style={[styles.image, { width, aspectRatio: width / height || 1 }]}
      />
    );
  }

  const failure = t(isOnline ? 'detail.pictures.failed' : 'detail.pictures.offline');
  return (
    <Card style={styles.placeholder}>
      <Row
        icon={size.isError ? 'broken-image' : 'image'}
        tone={size.isError ? 'neutral' : 'primary'}
        title={title}
        subtitle={
          size.isError ? failure : isRemote ? t('detail.pictures.loadFrom', { host: getHost(uri) }) : null
        }
        accessory={
          size.isFetching && (
            <ActivityIndicator color={colours.primary} accessible accessibilityLabel={t('common.loading')} />
          )
        }
        trailing={
          size.isError &&
          isRemote &&
          isOnline && (
            <IconButton
              icon="open-in-new"
              label={t('detail.pictures.openInBrowser')}
              colour={colours.primary}
              onPress={() => openLink(uri)}
            />
          )
        }
        onPress={() => void size.refetch()}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  placeholder: { marginVertical: spacing.xs, backgroundColor: colours.surfaceSubtle },
  // Listings draw dark lines on a transparent background, which assumes a white page.
  image: {
    maxWidth: '100%',
    marginVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colours.onAction,
  },
}));
