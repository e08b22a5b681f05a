import {
  type CustomBlockRenderer,
  defaultSystemFonts,
  type MixedStyleRecord,
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
} from '@native-html/render';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useOpenLink } from '../../hooks/detail/useOpenLink';
import type { Colours } from '../../style/colours';
import { MONOSPACE_FONT, spacing, typography, useTheme } from '../../style/theme';
import { HtmlImage } from './HtmlImage';
import { HtmlTable } from './HtmlTable';
import { HtmlTableCell } from './HtmlTableCell';

const renderImage: CustomBlockRenderer = ({ tnode }) => (
  <HtmlImage uri={tnode.attributes.src ?? ''} alt={tnode.attributes.alt ?? ''} />
);

const RENDERERS = { img: renderImage, table: HtmlTable, td: HtmlTableCell, th: HtmlTableCell };
const TEXT_PROPS = { selectable: true };
const SYSTEM_FONTS = [...defaultSystemFonts, MONOSPACE_FONT];

function buildTagStyles(colours: Colours): MixedStyleRecord {
  const block = { marginTop: 0, marginBottom: spacing.md };
  const heading = { marginTop: spacing.xs, marginBottom: spacing.sm };
  const smallHeading = { ...heading, ...typography.body, fontWeight: '700' } as const;
  return {
    a: { color: colours.link, textDecorationColor: colours.link },
    p: block,
    ul: block,
    ol: block,
    table: block,
    pre: { ...block, ...typography.subhead, fontFamily: MONOSPACE_FONT },
    h1: { ...heading, ...typography.title },
    h2: { ...heading, ...typography.heading },
    h3: smallHeading,
    h4: smallHeading,
    h5: smallHeading,
    h6: smallHeading,
    hr: { backgroundColor: colours.border },
    td: { padding: spacing.xs },
    th: { padding: spacing.xs },
    blockquote: {
      ...block,
      marginLeft: 0,
      marginRight: 0,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colours.border,
    },
  };
}

interface HtmlProviderProps {
  children: ReactNode;
}

/** Builds the render engine once for every HtmlText below it. */
export function HtmlProvider({ children }: HtmlProviderProps): ReactElement {
  const { colours } = useTheme();
  const openLink = useOpenLink();
  const baseStyle = useMemo(() => ({ ...typography.body, color: colours.text }), [colours]);
  const tagsStyles = useMemo(() => buildTagStyles(colours), [colours]);
  const renderersProps = useMemo(
    () => ({ a: { onPress: (_event: unknown, url: string) => openLink(url) } }),
    [openLink],
  );
  return (
    <TRenderEngineProvider
      baseStyle={baseStyle}
      tagsStyles={tagsStyles}
      systemFonts={SYSTEM_FONTS}
      emSize={typography.body.fontSize}
    >
      <RenderHTMLConfigProvider
        renderers={RENDERERS}
        renderersProps={renderersProps}
        defaultTextProps={TEXT_PROPS}
        enableExperimentalBRCollapsing
      >
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
