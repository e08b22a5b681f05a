import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../database/schema/jobs';
import { sizes, useTheme } from '../../style/theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { formatJobTime, getJobAppearance } from './jobAppearance';

const COLLAPSED_REQUEST_COUNT = 5;

interface RequestSectionProps {
  /** Newest first. */
  requests: Job[];
}

export function RequestSection({ requests }: RequestSectionProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_REQUEST_COUNT);

  return (
    <Section title={t('jobs.requests')}>
      {visibleRequests.map((request) => {
        const { icon, tone } = getJobAppearance(request);
        return (
          <Row
            key={request.id}
            title={request.title}
            isTitleMonospace
            subtitle={[request.error ?? request.summary, formatJobTime(request.createdAt)]
              .filter(Boolean)
              .join(' · ')}
            subtitleColour={request.error ? 'dangerText' : 'textMuted'}
            leading={<Icon name={icon} size={sizes.smallIcon} colour={tones[tone].fill} />}
          />
        );
      })}
      {visibleRequests.length < requests.length && (
        <Button
          title={t('jobs.showAllRequests', { count: requests.length })}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
