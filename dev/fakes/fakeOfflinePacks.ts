import type { OfflinePack, OfflinePacks } from '../../platform/offlinePacks';

const STEP_COUNT = 5;
const STEP_DURATION_MS = 100;
const BYTES_PER_STEP = 2_400_000;

export function createFakeOfflinePacks(): OfflinePacks {
  const packs = new Map<string, OfflinePack>();
  return {
    isAvailable: true,
    async downloadPack({ id, name, bounds }, onProgress, signal) {
      for (let step = 1; step <= STEP_COUNT && !signal.aborted; step++) {
        packs.set(id, { id, name, bounds, bytes: step * BYTES_PER_STEP, isComplete: step === STEP_COUNT });
        onProgress(step / STEP_COUNT);
        await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
      }
    },
    listPacks: async () => [...packs.values()],
    deletePack: async (id) => void packs.delete(id),
  };
}
