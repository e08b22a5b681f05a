import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showMessage } from '../../contexts/snackbarStore';
import { useWaypointForm, type WaypointFormSubject } from '../../hooks/detail/useWaypointForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { TextField } from '../ui/TextField';
import { CacheFactFields } from './CacheFactFields';
import { CoordinatesField } from './CoordinatesField';
import { PinField } from './PinField';
import { CACHE_TYPE_IMAGES, TypeImageField } from './TypeImageField';

interface WaypointEditFormProps extends WaypointFormSubject {
  title: string;
}

export function WaypointEditForm({ title, ...subject }: WaypointEditFormProps): ReactElement {
  const { detail, parent } = subject;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, reference, isSaving } = useWaypointForm(subject);
  const { values } = form;
  const isOwn = detail?.waypoint.isUserCreated ?? true;
  const coordinatesError = form.touched.coordinates ? form.errors.coordinates : undefined;

  function save(): void {
    // The field and its error may be scrolled out of view.
    if (form.errors.coordinates) showMessage(t('detail.edit.checkCoordinates'));
    void form.submitForm();
  }

  return (
    <Screen
      title={title}
      isForm
      footer={<Button title={t('common.actions.save')} isLoading={isSaving} onPress={save} />}
    >
      <ScrollContent>
        <TextField
          label={t('detail.edit.name')}
          value={values.name}
          placeholder={detail?.waypoint.name}
          hint={!isOwn && values.name !== detail?.waypoint.name ? t('detail.edit.listingName') : undefined}
          onChangeText={form.handleChange('name')}
        />
        {detail?.formula && parent ? (
          <Banner
            icon="functions"
            tone="primary"
            message={t('detail.edit.formulaCoordinates')}
            action={{
              title: t('formulas.edit'),
              onPress: () =>
                navigation.replace('Formula', { parentId: parent.id, waypointId: detail.waypoint.id }),
            }}
          />
        ) : (
          <CoordinatesField
            label={t(isOwn ? 'detail.coordinates.title' : 'detail.edit.correctedCoordinates')}
            text={values.coordinates}
            error={coordinatesError}
            reference={reference}
            onChange={(text) => void form.setFieldValue('coordinates', text)}
            onBlur={() => void form.setFieldTouched('coordinates', values.coordinates !== '')}
          />
        )}
        {isOwn && (
          <TypeImageField
            isChild={parent !== null}
            value={values.typeImage}
            onChange={(typeImage) => void form.setFieldValue('typeImage', typeImage)}
          />
        )}
        <PinField
          typeImage={values.typeImage}
          value={values.pin}
          onChange={(pin) => void form.setFieldValue('pin', pin)}
        />
        {isOwn && CACHE_TYPE_IMAGES.includes(values.typeImage) && <CacheFactFields form={form} />}
        {isOwn && (
          <TextField
            label={t('detail.edit.description')}
            value={values.description}
            multiline
            onChangeText={form.handleChange('description')}
          />
        )}
        <TextField
          label={t('detail.note.label')}
          value={values.note}
          placeholder={t('detail.note.placeholder')}
          multiline
          onChangeText={form.handleChange('note')}
        />
      </ScrollContent>
    </Screen>
  );
}
