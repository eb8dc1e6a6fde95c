import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from './ChoiceRow';
import { FieldGroup } from './FieldGroup';
import { Icon } from './Icon';
import { OptionGrid, type OptionProps } from './OptionGrid';
import type { RowProps } from './Row';
import { Sheet } from './Sheet';
import { ValueRow } from './ValueRow';

interface PickerRowProps<Value>
	extends OptionProps<Value>, Pick<RowProps, 'title' | 'icon' | 'tone' | 'disabled'> {
	/** Lays the options out as a grid of tiles in place of a list. */
	columnCount?: number;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function PickerRow<Value extends string | number>({
	options,
	value,
	onChange,
	columnCount,
	...rowProps
}: PickerRowProps<Value>): ReactElement {
	const { t } = useTranslation();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const selectedOption = options.find((option) => option.value === value);
	const valueLabel = selectedOption?.label ?? t('select');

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
				isValueEmphasized={selectedOption !== undefined}
				trailing={<Icon name="chevron-down" size={22} color="supportingText" />}
				onPress={() => setIsSheetOpen(true)}
			/>
			<Sheet isOpen={isSheetOpen} title={rowProps.title} onClose={() => setIsSheetOpen(false)}>
				{columnCount ? (
					<OptionGrid
						options={options}
						value={value}
						columnCount={columnCount}
						onChange={selectValue}
					/>
				) : (
					<FieldGroup>
						{options.map((option) => (
							<ChoiceRow
								key={option.value}
								title={option.label}
								isSelected={option === selectedOption}
								onPress={() => selectValue(option.value)}
							/>
						))}
					</FieldGroup>
				)}
			</Sheet>
		</>
	);
}
