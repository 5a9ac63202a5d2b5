import { createStore, type StoreApi } from 'zustand/vanilla';
import { createServiceContext } from '../state/createServiceContext';
import type { AppDependencies } from '../state/appDependencies';
import { createTimer } from '../time/timer';

const DURATION_MS_BY_TONE = { success: 3_000, error: 6_000 };

export interface Toast {
  tone: keyof typeof DURATION_MS_BY_TONE;
  message: string;
  detail?: string;
}

export interface ToastService {
  state: StoreApi<{ toast: Toast | null }>;
  /** Replaces the visible toast. */
  showToast(toast: Toast): void;
}

export function createToastService({ device, clock }: AppDependencies): ToastService {
  const state = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  const dismissTimer = createTimer(clock);

  return {
    state,
    showToast(toast) {
      state.setState({ toast });
      device.screenReader.announce([toast.message, toast.detail].filter(Boolean).join('. '));
      dismissTimer.start(() => state.setState({ toast: null }), DURATION_MS_BY_TONE[toast.tone]);
    },
  };
}

export const [ToastServiceContext, useToastService] =
  createServiceContext<ToastService>('ToastServiceContext');
