import type { ServiceContext } from '../ServiceContext';

export interface FormulaServices {}

export function createFormulaServices(context: ServiceContext): FormulaServices {
  return {};
}
