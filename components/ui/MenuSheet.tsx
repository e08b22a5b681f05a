import type { ReactElement } from 'react';

import type { MenuItems } from '../../hooks/menuItems';
import { useTheme } from '../../style/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  items: MenuItems;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Sheet {...sheetProps}>
      {items.map(
        (item) =>
          item && (
            <Row
              key={item.title}
              title={item.title}
              subtitle={item.subtitle}
              titleColour={item.isDestructive ? 'dangerText' : 'text'}
              leading={
                <Icon name={item.icon} colour={item.isDestructive ? colours.danger : colours.primary} />
              }
              isDisabled={item.isDisabled}
              onPress={() => {
                sheetProps.onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
