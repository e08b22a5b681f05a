import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_LOG_PASSWORD_LENGTH } from '../../config/logs';
import { askForConfirmation } from '../../contexts/dialogStore';
import { showError } from '../../contexts/snackbarStore';
import { useLogForm } from '../../hooks/logs/useLogForm';
import { getFormTime, isSentOnSave, type LogForm } from '../../services/logs/logFormService';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { spacing, useTheme } from '../../style/theme';
import { LOG_TYPES, type LogFormValues } from '../../types/log';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { WaypointIcon } from '../waypoint/WaypointIcon';
import { LogDateRow } from './LogDateRow';
import { LogFormNotices } from './LogFormNotices';
import { appendParagraph, getSourceName } from './logPresentation';
import { TemplateChip } from './TemplateChip';

interface LogFormViewProps {
  title: string;
  form: LogForm;
}

/** A GPX file does not say that an Opencaching cache has a password, so a refused log shows the field too. */
function hasPasswordField({ requiresPassword, log, source }: LogForm): boolean {
  return requiresPassword || !!log?.password || (log?.status === 'failed' && source?.kind === 'openCaching');
}

export function LogFormView({ title, form }: LogFormViewProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { formik, isSaving, saveAsDraft, fillTemplate } = useLogForm(form);
  const [isRestored, setIsRestored] = useState(form.unsavedValues !== null);
  const { waypoint, log, lastLogText } = form;
  const { values } = formik;
  const errors = formik.submitCount > 0 ? formik.errors : {};

  function changeValues(changes: Partial<LogFormValues>): void {
    void formik.setValues({ ...values, ...changes });
  }

  function submitForm(): void {
    // The keyboard could cover a field's error.
    Keyboard.dismiss();
    formik.handleSubmit();
  }

  function appendText(paragraph: string): void {
    void formik.setValues((current) => ({ ...current, text: appendParagraph(current.text, paragraph) }));
  }

  async function discardUnsavedValues(): Promise<void> {
    const confirmTitle = t('common.actions.discard');
    if (
      !(await askForConfirmation({ title: t('logs.form.discardTitle'), confirmTitle, isDestructive: true }))
    )
      return;
    formik.resetForm({ values: form.savedValues });
    setIsRestored(false);
  }

  return (
    <Screen
      title={title}
      isForm
      footer={
        <ButtonRow>
          <Button title={t('logs.form.save')} isLoading={isSaving} onPress={submitForm} />
          {isSentOnSave(form) && (
            <Button
              title={t('logs.form.saveDraft')}
              variant="secondary"
              isDisabled={isSaving}
              onPress={saveAsDraft}
            />
          )}
        </ButtonRow>
      }
    >
      <ScrollContent isEdgeToEdge>
        <Row
          title={getDisplayName(waypoint)}
          subtitle={[waypoint.code, getSourceName(waypoint)].filter(Boolean).join(' · ')}
          leading={<WaypointIcon waypoint={{ ...waypoint, found: false }} />}
        />
        <Divider />
        <View style={styles.block}>
          {log?.status === 'failed' && !!log.error && (
            <Banner icon="error-outline" tone="danger" message={log.error} />
          )}
          {isRestored && (
            <Banner
              icon="restore"
              tone="primary"
              message={t('logs.form.restored')}
              action={{ title: t('common.actions.discard'), onPress: discardUnsavedValues }}
            />
          )}
          <SegmentedControl
            label={t('logs.form.type')}
            options={LOG_TYPES.map((value) => ({ value, title: t(`common.logTypes.${value}`) }))}
            value={values.type}
            onChange={(type) => changeValues({ type })}
          />
        </View>
        <LogDateRow
          time={getFormTime(values)}
          onChange={({ date, utcOffsetMinutes }) =>
            changeValues({ timestamp: date.getTime(), utcOffsetMinutes })
          }
        />
        <Divider />
        <View style={styles.block}>
          {values.type === 'found' && hasPasswordField(form) && (
            <TextField
              label={t('logs.form.password')}
              hint={t('logs.form.passwordHint')}
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={MAX_LOG_PASSWORD_LENGTH}
              value={values.password}
              error={errors.password}
              onChangeText={formik.handleChange('password')}
            />
          )}
          <TextField
            label={t('logs.form.text')}
            isLabelHidden
            placeholder={t('logs.form.textPlaceholder')}
            multiline
            value={values.text}
            error={errors.text}
            onChangeText={formik.handleChange('text')}
            style={styles.text}
          />
          <ChipGroup>
            <TemplateChip onSelect={(text) => fillTemplate(text).then(appendText, showError)} />
            {lastLogText !== null && (
              <Chip title={t('logs.form.reuseLast')} icon="history" onPress={() => appendText(lastLogText)} />
            )}
          </ChipGroup>
        </View>
        {values.type === 'found' && (
          <>
            <SwitchRow
              title={t('logs.form.favourite')}
              leading={
                <Icon name={values.favourite ? 'favorite' : 'favorite-border'} colour={colours.danger} />
              }
              isOn={values.favourite}
              onChange={(favourite) => changeValues({ favourite })}
            />
            <Divider />
          </>
        )}
        <View style={styles.block}>
          <LogFormNotices form={form} type={values.type} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.md },
  text: { minHeight: 168 },
});
