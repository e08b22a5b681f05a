import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateTextField } from '../components/log/TemplateTextField';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { TextField } from '../components/ui/TextField';
import { MAX_TEMPLATE_NAME_LENGTH } from '../config/logs';
import { showMessage } from '../contexts/snackbarStore';
import type { LogTemplate } from '../database/schema/logs';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useServiceMutation } from '../hooks/useServiceMutation';
import type { ScreenProps } from '../types/navigation';

type TemplateValues = Pick<LogTemplate, 'name' | 'text'>;

export function LogTemplateEditScreen({ route }: ScreenProps<'LogTemplateEdit'>): ReactElement {
  const template = route.params?.template;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formik = useFormik<TemplateValues>({
    initialValues: { name: template?.name ?? '', text: template?.text ?? '' },
    validate: ({ name, text }) => ({
      ...(name.trim() === '' && { name: t('logs.templates.nameRequired') }),
      ...(text.trim() === '' && { text: t('logs.templates.textRequired') }),
    }),
    onSubmit: (values): void => save.mutate(values),
  });
  const markSaved = useDiscardConfirmation(formik.dirty);
  const save = useServiceMutation(
    ({ logTemplates }, { name, text }: TemplateValues) =>
      logTemplates.save({ id: template?.id, name: name.trim(), text }),
    {
      onSuccess() {
        markSaved();
        showMessage(t('logs.templates.saved'));
        navigation.goBack();
      },
    },
  );
  const errors = formik.submitCount > 0 ? formik.errors : {};

  return (
    <Screen
      title={t(template ? 'logs.templates.edit' : 'logs.templates.add')}
      isForm
      footer={
        <Button title={t('common.actions.save')} isLoading={save.isPending} onPress={formik.handleSubmit} />
      }
    >
      <ScrollContent>
        <TextField
          label={t('logs.templates.name')}
          maxLength={MAX_TEMPLATE_NAME_LENGTH}
          value={formik.values.name}
          error={errors.name}
          onChangeText={formik.handleChange('name')}
        />
        <TemplateTextField
          label={t('logs.templates.text')}
          value={formik.values.text}
          error={errors.text}
          onChangeText={formik.handleChange('text')}
        />
      </ScrollContent>
    </Screen>
  );
}
