import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FindCountSection } from '../components/log/FindCountSection';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { QueryState } from '../components/ui/QueryState';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { showMessage } from '../contexts/snackbarStore';
import type { LogTemplate } from '../database/schema/logs';
import { useLogTemplates } from '../hooks/logs/useLogTemplates';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useServiceMutation } from '../hooks/useServiceMutation';
import { useTheme } from '../style/theme';

export function LogTemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useAppNavigation();
  const query = useLogTemplates();
  const restore = useServiceMutation(({ logTemplates }, template: LogTemplate) =>
    logTemplates.save(template),
  );
  const remove = useServiceMutation(
    ({ logTemplates }, template: LogTemplate) => logTemplates.remove(template.id),
    {
      onSuccess: (_result, template) =>
        showMessage(t('logs.templates.deleted'), {
          title: t('common.actions.undo'),
          onPress: () => restore.mutate(template),
        }),
    },
  );
  const addAction = {
    title: t('logs.templates.add'),
    icon: 'add',
    onPress: () => navigation.push('LogTemplateEdit'),
  } as const;

  return (
    <Screen
      title={t('logs.templates.title')}
      isGrouped
      footer={!!query.data?.length && <Button {...addAction} />}
    >
      <QueryState query={query}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon="bolt"
              title={t('logs.templates.emptyTitle')}
              message={t('logs.templates.empty')}
              actions={[addAction]}
            />
          ) : (
            <ScrollContent>
              <Section>
                {templates.map((template) => (
                  <Row
                    key={template.id}
                    title={template.name}
                    subtitle={template.text}
                    onPress={() => navigation.push('LogTemplateEdit', { template })}
                    trailing={
                      <IconButton
                        icon="delete-outline"
                        label={t('logs.templates.deleteLabel', { name: template.name })}
                        colour={colours.textMuted}
                        onPress={() => remove.mutate(template)}
                      />
                    }
                  />
                ))}
              </Section>
              <FindCountSection />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
