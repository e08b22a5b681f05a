import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../style/theme';
import { encodeHint } from '../../utils/hint';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface HintCardProps {
  /** Plain text. */
  hint: string;
}

export function HintCard({ hint }: HintCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  // Storing the revealed text, not a flag, hides the hint again when the waypoint changes.
  const [revealedHint, setRevealedHint] = useState<string | null>(null);
  const isRevealed = revealedHint === hint;
  return (
    <Card style={styles.card}>
      <Row
        icon="lightbulb-outline"
        tone="warning"
        title={t('common.hint.title')}
        subtitle={isRevealed ? hint : encodeHint(hint)}
        subtitleColour={isRevealed ? 'text' : 'textMuted'}
        accessory={
          <Text weight="600" colour="link">
            {t(isRevealed ? 'common.hint.hide' : 'common.hint.reveal')}
          </Text>
        }
        onPress={() => setRevealedHint(isRevealed ? null : hint)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: { backgroundColor: colours.surfaceSubtle },
}));
