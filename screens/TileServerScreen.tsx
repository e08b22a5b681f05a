import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { TextField, type TextFieldProps } from '../components/ui/TextField';
import { useTileServerForm } from '../hooks/settings/useTileServers';
import type { ScreenProps } from '../types/navigation';

export function TileServerScreen({ route }: ScreenProps<'TileServer'>): ReactElement {
  const { t } = useTranslation();
  const tileServerId = route.params?.tileServerId;
  const form = useTileServerForm(tileServerId);

  function getFieldProps(field: keyof typeof form.values): Partial<TextFieldProps> {
    return {
      value: form.values[field],
      onChangeText: form.handleChange(field),
      error: form.submitCount > 0 ? form.errors[field] : null,
    };
  }

  return (
    <Screen
      title={t(tileServerId ? 'settings.providers.edit' : 'settings.providers.add')}
      isForm
      footer={
        <Button title={t('common.actions.save')} isLoading={form.isSubmitting} onPress={form.handleSubmit} />
      }
    >
      <ScrollContent>
        <TextField label={t('settings.providers.name')} maxLength={60} {...getFieldProps('name')} />
        <TextField
          label={t('settings.providers.url')}
          placeholder={t('settings.providers.urlExample')}
          hint={t('settings.providers.urlHint')}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          {...getFieldProps('urlTemplate')}
        />
        <TextField
          label={t('settings.providers.attribution')}
          hint={t('settings.providers.attributionHint')}
          maxLength={200}
          {...getFieldProps('attribution')}
        />
      </ScrollContent>
    </Screen>
  );
}
