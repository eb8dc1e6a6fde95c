export type HapticKind = 'light' | 'selection' | 'success';

export interface HapticsService {
	playHaptic(kind: HapticKind): void;
}
