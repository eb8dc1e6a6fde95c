export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;

/** `boxShadow` of surfaces that float above the page. */
export const FLOATING_SHADOW = '0 8px 20px rgba(10, 24, 64, 0.22)';

/** The `hitSlop` that extends a control drawn at `size` dp to the minimum touch target. */
export function getHitSlop(size: number): number {
	return Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
}
