import type { ReactElement } from 'react';

import { Text } from './Text';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactElement {
  return (
    <Text role="heading" variant="subhead" weight="600" colour="textMuted">
      {title}
    </Text>
  );
}
