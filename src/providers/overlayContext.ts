import { createContext } from 'react';
import type { ConfirmDialogProps, ConfirmOptions } from '../components/ConfirmDialog';
import type { ToastTone } from '../components/Toast';
import { useRequiredContext } from '../utils/useRequiredContext';

export interface OverlayActions {
	showToast(message: string, tone?: ToastTone): void;
	hideToast(): void;
	confirm(options: ConfirmOptions): Promise<boolean>;
	/** Makes `hostId` the topmost host until the returned function is called. */
	registerHost(hostId: string): () => void;
}

export interface OverlayState {
	toast?: { id: number; message: string; tone: ToastTone };
	dialog?: ConfirmDialogProps;
	topHostId?: string;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);
export const OverlayStateContext = createContext<OverlayState>({});

export function useOverlayActions(): OverlayActions {
	return useRequiredContext(OverlayActionsContext, 'OverlayProvider');
}
