export type HapticKind = 'light' | 'selection' | 'success' | 'error';

export interface HapticsService {
	playHaptic(kind: HapticKind): void;
}
