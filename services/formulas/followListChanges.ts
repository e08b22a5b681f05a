import { reportError } from '../errors';
import type { ServiceContext, StopCallback } from '../ServiceContext';
import { updateFormulaPositions } from './updateFormulaPositions';

/**
 * A cache that joins or leaves a list gains or loses the list's variables, so its pins must move.
 * The first update covers a change that the end of the previous run interrupted.
 */
export function followListChanges({ runTransaction, changes }: ServiceContext): StopCallback {
  let lastUpdate: Promise<unknown> = Promise.resolve();

  function startUpdate(): void {
    lastUpdate = runTransaction((transaction) => updateFormulaPositions(transaction))
      .then((hasMovedPin) => hasMovedPin && changes.publish('waypoints'))
      .catch(reportError);
  }

  startUpdate();
  const unsubscribe = changes.subscribe((topics) => {
    if (topics.includes('lists')) startUpdate();
  });
  return async () => {
    unsubscribe();
    await lastUpdate;
  };
}
