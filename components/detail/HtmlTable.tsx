import type { CustomRendererProps, TBlock, TNode } from '@native-html/render';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { TableSizeContext } from '../../contexts/TableSizeContext';
import { measureTable } from '../../utils/measureTable';

/** A picture is measured as one long word, which leaves room for the row that loads it. */
const IMAGE_TEXT = '_'.repeat(20);

function getText(node: TNode): string {
  if (node.tagName === 'img') return IMAGE_TEXT;
  return node.type === 'text' ? node.data : node.children.map(getText).join(' ');
}

/** Fills the available width, and scrolls sideways when its columns need more, as in a cipher's alphabet. */
export function HtmlTable({ TDefaultRenderer, ...props }: CustomRendererProps<TBlock>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rows = props.tnode.children;
  const size = useMemo(() => measureTable(rows.map((row) => row.children.map(getText))), [rows]);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      persistentScrollbar
      contentContainerStyle={styles.grow}
    >
      <TableSizeContext value={size}>
        <TDefaultRenderer
          {...props}
          style={[props.style, styles.grow, { width: size.minWidth * fontScale }]}
        />
      </TableSizeContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
