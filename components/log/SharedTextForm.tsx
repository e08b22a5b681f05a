import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSharedText } from '../../hooks/logs/useSharedText';
import type { LogEntry } from '../../services/logs/logQueries';
import { isSendable } from '../../services/logs/sendRules';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { createThemedStyles, radius, spacing } from '../../style/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChipGroup } from '../ui/ChipGroup';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { appendParagraph } from './logPresentation';
import { TemplateChip } from './TemplateChip';
import { TemplateTextField } from './TemplateTextField';

interface SharedTextFormProps {
  /** Local and failed logs, newest first. */
  entries: LogEntry[];
  initialText: string;
}

export function SharedTextForm({ entries, initialText }: SharedTextFormProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { text, setText, preview, isApplying, applyText } = useSharedText(entries, initialText);
  const [replacesExistingText, setReplacesExistingText] = useState(false);
  const writtenCount = entries.filter(({ log }) => log.text !== '').length;
  const oldest = entries.at(-1);
  const isDisabled = text.trim() === '' || isApplying;

  return (
    <Screen
      title={t('logs.sharedText.title', { count: entries.length })}
      isForm
      footer={
        <ButtonRow>
          {entries.some(isSendable) && (
            <Button
              title={t('logs.sharedText.applyAndSend')}
              isDisabled={isDisabled}
              onPress={() => applyText({ replacesExistingText, isSent: true })}
            />
          )}
          <Button
            title={t('logs.sharedText.apply')}
            variant={entries.some(isSendable) ? 'secondary' : 'primary'}
            isDisabled={isDisabled}
            onPress={() => applyText({ replacesExistingText, isSent: false })}
          />
        </ButtonRow>
      }
    >
      <ScrollContent>
        {entries.some(({ log }) => log.type !== oldest?.log.type) && (
          <Banner icon="warning-amber" message={t('logs.sharedText.mixedTypes')} />
        )}
        <ChipGroup>
          <TemplateChip onSelect={(templateText) => setText(appendParagraph(text, templateText))} />
        </ChipGroup>
        <TemplateTextField label={t('logs.sharedText.label')} value={text} onChangeText={setText} />
        {oldest && text !== '' && (
          <View style={styles.preview}>
            <Text variant="subhead" weight="600" colour="link">
              {t('logs.sharedText.preview', { name: getDisplayName(oldest.waypoint) })}
            </Text>
            <Text>{preview}</Text>
          </View>
        )}
        {writtenCount > 0 && (
          <View style={styles.row}>
            <SwitchRow
              title={t('logs.sharedText.replace')}
              subtitle={t('logs.sharedText.writtenCount', { count: writtenCount })}
              isOn={replacesExistingText}
              onChange={setReplacesExistingText}
            />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  preview: { padding: spacing.md, gap: spacing.xs, borderRadius: radius.card, backgroundColor: colours.tint },
  row: { marginHorizontal: -spacing.lg },
}));
