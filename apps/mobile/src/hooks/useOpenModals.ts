/** Counts the open Modals. iOS cannot present a second one beside another, and then blocks touches. */
import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useOpenModalCount = create(() => 0);

function registerModal(): () => void {
  useOpenModalCount.setState(count => count + 1);
  return () => useOpenModalCount.setState(count => count - 1);
}

/** Counts the calling component's Modal while `isOpen` is true. */
export function useModalRegistration(isOpen: boolean): void {
  useLayoutEffect(() => (isOpen ? registerModal() : undefined), [isOpen]);
}

export function useHasOpenModal(): boolean {
  return useOpenModalCount(count => count > 0);
}
