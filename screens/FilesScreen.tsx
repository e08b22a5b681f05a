import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '../components/files/FileRow';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { useFileImport } from '../hooks/files/useFileImport';
import { useFiles } from '../hooks/files/useFiles';

export function FilesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFiles();
  const importFiles = useFileImport();
  const importAction = { title: t('files.import'), icon: 'file-open', onPress: () => importFiles() } as const;
  const cacheFiles =
    query.data?.filter((file) => file.overlay?.fileHasWaypoints ?? file.kind === 'gpx') ?? [];
  const overlayFiles = query.data?.filter((file) => file.kind === 'kml' || file.overlay) ?? [];

  return (
    <Screen title={t('files.title')} isGrouped footer={!!query.data?.length && <Button {...importAction} />}>
      <QueryState query={query}>
        {(files) =>
          files.length === 0 ? (
            <EmptyState
              icon="folder-open"
              title={t('files.empty.title')}
              message={t('files.empty.message')}
              actions={[importAction]}
            />
          ) : (
            <ScrollContent>
              {cacheFiles.length > 0 && (
                <Section title={t('files.caches')} footnote={t('files.cachesFootnote')}>
                  {cacheFiles.map((file) => (
                    <FileRow key={file.id} file={file} content="caches" />
                  ))}
                </Section>
              )}
              {overlayFiles.length > 0 && (
                <Section title={t('files.overlays')}>
                  {overlayFiles.map((file) => (
                    <FileRow key={file.id} file={file} content="overlay" />
                  ))}
                </Section>
              )}
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
