import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildWaypoint } from '../../services/detail/detailService';
import type { FormulaResult } from '../../services/formulas/evaluateFormula';
import { splitFormulaLines } from '../../services/formulas/parseFormula';
import { getDisplayCoordinates, getDisplayName } from '../../services/waypoints/derivedColumns';
import { useTheme } from '../../style/theme';
import { formatCoordinates, keepHalvesUnbroken } from '../../utils/coordinates';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { WaypointIcon } from '../waypoint/WaypointIcon';
import { LiveDistance } from './LiveDistance';

interface ChildRowProps {
  child: ChildWaypoint;
  /** null when the child has no formula. */
  result: FormulaResult | null;
  onPress: () => void;
  onSetTarget: () => void;
}

export function ChildRow({ child, result, onPress, onSetTarget }: ChildRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const name = getDisplayName(child);
  const coordinates = getDisplayCoordinates(child);
  const digits = result ? result.text : coordinates && formatCoordinates(coordinates);
  const position = digits ? keepHalvesUnbroken(digits) : child.formula && splitFormulaLines(child.formula);
  const notices = result?.problem
    ? [t(`formulas.problems.${result.problem.kind}`, { value: result.problem.value })]
    : (result?.warnings ?? []).map((warning) => t(`formulas.warnings.${warning}`));
  return (
    <Row
      title={name}
      leading={<WaypointIcon waypoint={child} />}
      onPress={onPress}
      hasChevron={!coordinates}
      trailing={
        coordinates && (
          <IconButton
            icon="near-me"
            label={t('detail.actions.setTargetTo', { name })}
            colour={colours.primary}
            onPress={onSetTarget}
          />
        )
      }
    >
      <Text variant="subhead" colour="textMuted" isMonospace={position !== null}>
        {position ?? t('detail.children.noPosition')}
      </Text>
      {coordinates && (
        <Text variant="subhead" colour="textMuted">
          {t(result ? 'detail.children.formula' : `common.types.${child.typeImage}`)} ·{' '}
          <LiveDistance coordinates={coordinates} />
        </Text>
      )}
      {notices.map((notice) => (
        <Text key={notice} variant="subhead" colour="warningText">
          {notice}
        </Text>
      ))}
    </Row>
  );
}
