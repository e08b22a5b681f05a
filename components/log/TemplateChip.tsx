import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogTemplates } from '../../hooks/logs/useLogTemplates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DividedList } from '../ui/DividedList';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface TemplateChipProps {
  onSelect: (text: string) => void;
}

/** The Templates chip, and the sheet that it opens. */
export function TemplateChip({ onSelect }: TemplateChipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const templates = useLogTemplates().data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  function openTemplates(): void {
    setIsOpen(false);
    navigation.push('LogTemplates');
  }

  return (
    <>
      <Chip
        title={t('logs.actions.templates')}
        icon="bolt"
        onPress={() => (templates.length > 0 ? setIsOpen(true) : openTemplates())}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('logs.actions.templates')}
        headerAction={
          <Button
            variant="text"
            title={t('common.actions.edit')}
            label={t('logs.templates.manage')}
            onPress={openTemplates}
          />
        }
      >
        <DividedList>
          {templates.map(({ id, name, text }) => (
            <Row
              key={id}
              title={name}
              subtitle={text}
              onPress={() => {
                setIsOpen(false);
                onSelect(text);
              }}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
