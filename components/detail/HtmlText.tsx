import { RenderHTMLSource } from '@native-html/render';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ImageConsentContext } from '../../contexts/ImageConsentContext';
import { sanitizeHtml } from '../../services/detail/sanitizeHtml';
import { spacing, useTheme } from '../../style/theme';
import { Banner } from '../ui/Banner';
import { getLegibleColour } from './getLegibleColour';

interface HtmlTextProps {
  /** Untrusted. */
  html: string;
}

/** Needs an HtmlProvider above it. */
export function HtmlText({ html }: HtmlTextProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  const [hasImageConsent, setHasImageConsent] = useState(false);
  const source = useMemo(
    () => sanitizeHtml(html, (colour) => getLegibleColour(colour, colours)),
    [html, colours],
  );
  return (
    <View style={styles.container}>
      {source.remoteImageCount > 1 && !hasImageConsent && (
        <Banner
          icon="image"
          tone="primary"
          message={t('detail.pictures.notice', { count: source.remoteImageCount })}
          action={{ title: t('detail.pictures.loadAll'), onPress: () => setHasImageConsent(true) }}
        />
      )}
      <ImageConsentContext value={hasImageConsent}>
        <RenderHTMLSource source={source} contentWidth={width - 2 * spacing.lg} />
      </ImageConsentContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
