import { type FormikErrors, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LOG_TEXT_LENGTH } from '../../config/logs';
import { showError, showMessage } from '../../contexts/snackbarStore';
import { getFormTime, isSentOnSave, type LogForm } from '../../services/logs/logFormService';
import { findMissingFields } from '../../services/logs/sendRules';
import type { LogFormValues } from '../../types/log';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useServiceMutation } from '../useServiceMutation';
import { useServices } from '../useServices';

export interface LogFormControls {
  formik: ReturnType<typeof useFormik<LogFormValues>>;
  isSaving: boolean;
  /** Saves without validating and without sending. */
  saveAsDraft(): void;
  fillTemplate(text: string): Promise<string>;
}

/** Stores every change at once, so that leaving the screen or a killed app loses nothing. */
export function useLogForm(form: LogForm): LogFormControls {
  const { t } = useTranslation();
  const { logForms, logTemplates } = useServices();
  const navigation = useAppNavigation();
  // On a full disk the text exists only on this screen.
  const [hasStorageError, setHasStorageError] = useState(false);
  const markSaved = useDiscardConfirmation(hasStorageError);

  const save = useServiceMutation(
    (_services, { values, isDraft }: { values: LogFormValues; isDraft: boolean }) =>
      logForms.save(form, values, { isDraft }),
    {
      onSuccess(status) {
        markSaved();
        showMessage(t(status === 'pending' ? 'logs.form.savedPending' : 'logs.form.savedLocal'));
        navigation.goBack();
      },
    },
  );

  function validateValues(values: LogFormValues): FormikErrors<LogFormValues> {
    const errors: FormikErrors<LogFormValues> = {};
    if (!isSentOnSave(form)) return errors;
    for (const field of findMissingFields(values, form.requiresPassword))
      errors[field] = t(`logs.form.${field}Required`);
    if (values.text.length > MAX_LOG_TEXT_LENGTH)
      errors.text = t('logs.form.textTooLong', { count: MAX_LOG_TEXT_LENGTH });
    return errors;
  }

  const formik = useFormik({
    initialValues: form.unsavedValues ?? form.savedValues,
    validate: validateValues,
    onSubmit: (values) => save.mutate({ values, isDraft: false }),
  });

  const { values } = formik;
  useEffect(() => {
    logForms.storeUnsaved(form, values).then(
      () => setHasStorageError(false),
      (error: unknown) => {
        setHasStorageError(true);
        showError(error);
      },
    );
  }, [logForms, form, values]);

  return {
    formik,
    isSaving: save.isPending || save.isSuccess,
    saveAsDraft: () => save.mutate({ values, isDraft: true }),
    fillTemplate: (text) =>
      logTemplates.fill(text, { ...getFormTime(values), type: values.type, waypoint: form.waypoint }),
  };
}
