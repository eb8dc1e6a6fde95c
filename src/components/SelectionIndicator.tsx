import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface SelectionIndicatorProps {
	isSelected: boolean;
}

export function SelectionIndicator({ isSelected }: SelectionIndicatorProps): ReactElement {
	return isSelected ? (
		<Icon name="check-circle" color="accentText" />
	) : (
		<Icon name="circle-outline" color="supportingText" />
	);
}
