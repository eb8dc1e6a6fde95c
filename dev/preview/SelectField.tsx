import type { ReactElement } from 'react';

interface SelectFieldProps<Value extends string> {
	label: string;
	/** The label of each value. */
	options: Record<Value, string>;
	value: Value;
	onChange: (value: NoInfer<Value>) => void;
}

export function SelectField<Value extends string>({
	label,
	options,
	value,
	onChange,
}: SelectFieldProps<Value>): ReactElement {
	return (
		<label>
			<small>{label}</small>
			<select value={value} onChange={(event) => onChange(event.target.value as Value)}>
				{Object.entries<string>(options).map(([optionValue, optionLabel]) => (
					<option key={optionValue} value={optionValue}>
						{optionLabel}
					</option>
				))}
			</select>
		</label>
	);
}
