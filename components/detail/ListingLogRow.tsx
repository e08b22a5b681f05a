import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListingLog } from '../../database/schema/listings';
import { convertLogToHtml } from '../../services/detail/convertToHtml';
import { spacing } from '../../style/theme';
import { formatDay } from '../../utils/days';
import { LogTypeIcon } from '../log/LogTypeIcon';
import { Row } from '../ui/Row';
import { HtmlText } from './HtmlText';

interface ListingLogRowProps {
  log: ListingLog;
}

export const ListingLogRow = memo(function ListingLogRow({ log }: ListingLogRowProps): ReactElement {
  const { t } = useTranslation();
  // "Note" would hide whether it was maintenance, a reviewer's note or an archiving.
  const typeName = (log.type === 'note' && log.rawType) || t(`common.logTypes.${log.type}`);
  return (
    <View>
      <Row
        title={log.author || typeName}
        subtitle={[typeName, log.date && formatDay(log.date)].filter(Boolean).join(' · ')}
        leading={<LogTypeIcon type={log.type} />}
      />
      {log.text !== '' && (
        <View style={styles.text}>
          <HtmlText html={convertLogToHtml(log.text)} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
