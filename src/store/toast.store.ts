import {createStore, type StoreApi} from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  action?: {label: string; onPress(): void};
}

interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(set => ({
    toast: null,
    showToast: toast => set({toast}),
    hideToast: () => set({toast: null}),
  }));
}
