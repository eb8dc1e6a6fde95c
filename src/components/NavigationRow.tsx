import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ValueRow, type ValueRowProps } from './ValueRow';

interface NavigationRowProps extends Omit<ValueRowProps, 'trailing'> {
	onPress(): void;
}

export function NavigationRow(props: NavigationRowProps): ReactElement {
	return (
		<ValueRow
			{...props}
			trailing={<Icon name="chevron-right" size={22} color="supportingText" />}
		/>
	);
}
