import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListEditing } from '../../hooks/lists/useListEditing';
import { useTheme } from '../../style/theme';
import type { NamedList } from '../../types/list';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { getListSymbol } from './listSymbols';

interface ReorderRowProps {
  list: NamedList;
  isFirst: boolean;
  isLast: boolean;
}

export function ReorderRow({ list: { id, name }, isFirst, isLast }: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { moveList } = useListEditing();
  return (
    <Row
      {...getListSymbol(id)}
      title={name}
      trailing={
        <>
          <IconButton
            icon="arrow-upward"
            colour={colours.primary}
            label={t('lists.moveUp', { name })}
            isDisabled={isFirst}
            onPress={() => moveList(id, -1)}
          />
          <IconButton
            icon="arrow-downward"
            colour={colours.primary}
            label={t('lists.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => moveList(id, 1)}
          />
        </>
      }
    />
  );
}
