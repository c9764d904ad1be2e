import { create } from 'zustand';

interface ToastState {
  toast: { message: string; tone: 'success' | 'danger' } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string, tone: 'success' | 'danger' = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}
