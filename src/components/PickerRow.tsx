import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from './ChoiceRow';
import { FieldGroup } from './FieldGroup';
import { Icon } from './Icon';
import type { RowProps } from './Row';
import { Sheet } from './Sheet';
import { ValueRow } from './ValueRow';

interface PickerRowProps<Value> extends Pick<RowProps, 'title' | 'icon' | 'tone' | 'disabled'> {
	options: ReadonlyArray<{ value: Value; label: string }>;
	value: Value | null | undefined;
	onChange(value: NoInfer<Value>): void;
	placeholder?: string;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function PickerRow<Value extends string | number>({
	options,
	value,
	onChange,
	placeholder,
	...rowProps
}: PickerRowProps<Value>): ReactElement {
	const { t } = useTranslation();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const valueLabel =
		options.find((option) => option.value === value)?.label ?? placeholder ?? t('select');

	function selectValue(selectedValue: Value): void {
		setIsSheetOpen(false);
		onChange(selectedValue);
	}

	return (
		<>
			<ValueRow
				{...rowProps}
				aria-label={`${rowProps.title}, ${valueLabel}`}
				value={valueLabel}
				trailing={<Icon name="chevron-down" size={22} color="supportingText" />}
				onPress={() => setIsSheetOpen(true)}
			/>
			<Sheet isOpen={isSheetOpen} title={rowProps.title} onClose={() => setIsSheetOpen(false)}>
				<FieldGroup>
					{options.map((option) => (
						<ChoiceRow
							key={option.value}
							title={option.label}
							isSelected={option.value === value}
							onPress={() => selectValue(option.value)}
						/>
					))}
				</FieldGroup>
			</Sheet>
		</>
	);
}
