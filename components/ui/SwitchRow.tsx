import type { ReactElement } from 'react';

import { Row, type RowProps } from './Row';
import { Switch } from './Switch';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...props}
      trailing={<Switch label={props.title} isOn={isOn} onChange={onChange} isDisabled={props.isDisabled} />}
    />
  );
}
