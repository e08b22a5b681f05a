import { create } from 'zustand';

export interface ProgressTask {
  title: string;
  message?: string;
  /** 0..1, or null when unknown. */
  progress: number | null;
  onCancel?: () => void;
}

export const useProgressStore = create<{ task: ProgressTask | null }>(() => ({ task: null }));

/** Blocks the app with a progress dialog until callback settles. */
export async function runWithProgress<T>(
  options: Omit<ProgressTask, 'progress'>,
  callback: (setProgress: (progress: number) => void) => Promise<T>,
): Promise<T> {
  useProgressStore.setState({ task: { ...options, progress: null } });
  try {
    return await callback((progress) => useProgressStore.setState({ task: { ...options, progress } }));
  } finally {
    useProgressStore.setState({ task: null });
  }
}
