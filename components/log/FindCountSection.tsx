import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askForText } from '../../contexts/dialogStore';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { formatCount, UNKNOWN_VALUE } from '../../utils/formatting';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const FIND_COUNT_PATTERN = /^\d{1,6}$/;

export function FindCountSection(): ReactElement {
  const { t } = useTranslation();
  const title = t('logs.templates.findCount');
  const { data: findCount } = useServiceQuery({
    key: ['findCount'],
    topics: ['logTemplates', 'waypoints'],
    load: ({ logTemplates }) => logTemplates.getFindCount(),
  });
  const changeFindCount = useServiceMutation(async ({ logTemplates }) => {
    const text = await askForText({
      title,
      confirmTitle: t('common.actions.save'),
      input: {
        label: t('logs.templates.findCountLabel'),
        initialValue: findCount?.toString(),
        validate: (value) => (FIND_COUNT_PATTERN.test(value) ? null : t('logs.templates.findCountInvalid')),
      },
    });
    if (text !== null) await logTemplates.setFindCount(Number(text));
  });

  return (
    <Section footnote={t('logs.templates.findCountFootnote')}>
      <Row
        icon="tag"
        tone="warning"
        title={title}
        value={findCount === undefined ? UNKNOWN_VALUE : formatCount(findCount)}
        hasChevron
        onPress={changeFindCount.mutate}
      />
    </Section>
  );
}
