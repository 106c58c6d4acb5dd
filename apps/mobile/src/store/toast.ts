/** The one toast on screen. Kept outside React, so that any code can show one. */
import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'error';
}

export const useToastMessage = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function postToast(text: string, tone: ToastMessage['tone'] = 'success'): void {
  useToastMessage.setState({ message: { text, tone } });
}

export function dismissToast(): void {
  useToastMessage.setState({ message: null });
}
