import type { ReactElement } from 'react';
import { Row, type RowProps } from './Row';
import { SelectionIndicator } from './SelectionIndicator';

export interface ChoiceRowProps extends Omit<RowProps, 'trailing' | 'aria-checked'> {
	isSelected: boolean;
	onPress(): void;
	role?: 'radio' | 'checkbox';
}

export function ChoiceRow({
	isSelected,
	role = 'radio',
	...rowProps
}: ChoiceRowProps): ReactElement {
	return (
		<Row
			{...rowProps}
			role={role}
			aria-checked={isSelected}
			trailing={<SelectionIndicator isSelected={isSelected} />}
		/>
	);
}
