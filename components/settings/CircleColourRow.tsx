import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { ColourForm } from './ColourForm';
import { ColourSwatch } from './ColourSwatch';

export function CircleColourRow(): ReactElement {
  const { t } = useTranslation();
  const { circleColour } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  function saveColour(colour: string): void {
    updateSettings({ circleColour: colour });
    setIsOpen(false);
  }

  return (
    <>
      <Row
        icon="palette"
        title={t('settings.circles.colour')}
        accessory={<ColourSwatch colour={circleColour} size={26} />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.circles.colour')}
        isPadded
        hasDraggableContent
      >
        <ColourForm initialColour={circleColour} onSave={saveColour} />
      </Sheet>
    </>
  );
}
