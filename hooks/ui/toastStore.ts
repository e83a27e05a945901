import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { playHaptic } from './haptics';

const DEFAULT_DURATION_MS = 5000;

type ToastContent = {
  message: string;
  isError?: boolean;
  durationMs?: number;
  action?: { label: string; onPress: () => void };
};

export type Toast = ToastContent & { id: number };

type ToastState = {
  toasts: Toast[];
  /** The mounted hosts, topmost last. A native modal covers every host beneath it. */
  hostIds: string[];
};

export const useToastStore = create<ToastState>(() => ({ toasts: [], hostIds: [] }));

let nextToastId = 0;

export function dismissToast(toastId: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}

/** Replaces earlier toasts, except those with an action: each of those keeps its own timer. */
export function showToast(content: ToastContent): void {
  const id = nextToastId++;
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ action }) => action), { ...content, id }],
  }));
  AccessibilityInfo.announceForAccessibility(content.message);
  setTimeout(() => dismissToast(id), content.durationMs ?? DEFAULT_DURATION_MS);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  function undoChange() {
    playHaptic('undo');
    onUndo();
  }

  showToast({ message, action: { label: 'Undo', onPress: undoChange } });
}

export function clearToasts(): void {
  useToastStore.setState({ toasts: [] });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
