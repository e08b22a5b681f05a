import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/useSettings';
import type { FormulaResult } from '../../services/formulas/evaluateFormula';
import { formatDistance } from '../../utils/formatting';
import { Banner } from '../ui/Banner';
import { ResultCard } from './ResultCard';

interface FormulaResultCardProps {
  /** null while there is no formula. */
  result: FormulaResult | null;
}

export function FormulaResultCard({ result }: FormulaResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();

  function getCaption(): string | null {
    if (!result) return t('formulas.required');
    if (result.problem) return t(`formulas.problems.${result.problem.kind}`, { value: result.problem.value });
    return result.distanceM === null
      ? null
      : t('scan.fromCache', { distance: formatDistance(result.distanceM, units) });
  }

  return (
    <ResultCard
      label={t(result?.coordinates ? 'formulas.result' : 'formulas.noResult')}
      text={result?.text ?? null}
      isValid={Boolean(result?.coordinates)}
      caption={getCaption()}
    >
      {result?.warnings.map((warning) => (
        <Banner key={warning} icon="warning-amber" message={t(`formulas.warnings.${warning}`)} />
      ))}
    </ResultCard>
  );
}
