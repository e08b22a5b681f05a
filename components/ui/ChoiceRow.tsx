import type { ReactElement } from 'react';

import { useTheme } from '../../style/theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Omit<RowProps, 'role' | 'accessory' | 'hasChevron'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const { colours } = useTheme();
  const checkedIcon = props.role === 'radio' ? 'radio-button-checked' : 'check-circle';
  const indicator = props.isChecked ? (
    <Icon name={checkedIcon} colour={colours.primary} />
  ) : (
    <Icon name="radio-button-unchecked" colour={colours.iconMuted} />
  );
  return props.icon || props.leading ? (
    <Row {...props} accessory={indicator} />
  ) : (
    <Row {...props} leading={indicator} />
  );
}
