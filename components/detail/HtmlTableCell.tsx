import type { CustomRendererProps, TBlock } from '@native-html/render';
import { type ReactElement, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { TableSizeContext } from '../../contexts/TableSizeContext';

export function HtmlTableCell({ TDefaultRenderer, ...props }: CustomRendererProps<TBlock>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { parent, nodeIndex } = props.tnode;
  const column = useContext(TableSizeContext)?.columnsByCellCount.get(parent?.children.length ?? 0)?.[
    nodeIndex
  ];
  const size = column && { flexBasis: column.minWidth * fontScale, flexGrow: column.weight };
  return <TDefaultRenderer {...props} style={[props.style, size]} />;
}
