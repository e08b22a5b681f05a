import { create } from 'zustand';

export const useGlobalMenuStore = create(() => ({ isOpen: false }));

export function openGlobalMenu(): void {
  useGlobalMenuStore.setState({ isOpen: true });
}

export function closeGlobalMenu(): void {
  useGlobalMenuStore.setState({ isOpen: false });
}
