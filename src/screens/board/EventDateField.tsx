import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldGroup } from '../../components/FieldGroup';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { MonthCalendar } from './MonthCalendar';

interface EventDateFieldProps {
	label: string;
	/** An ISO date. */
	value: string | null;
	onChange(value: string | null): void;
}

export function EventDateField({ label, value, onChange }: EventDateFieldProps): ReactElement {
	const { t } = useTranslation('board', { keyPrefix: 'date' });
	const { formatPattern } = useFormatters();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function selectDate(date: string): void {
		onChange(date);
		setIsSheetOpen(false);
	}

	return (
		<>
			<FieldGroup>
				<Row
					icon="calendar-blank-outline"
					title={label}
					subtitle={value ? formatPattern(value, t('dayPattern')) : t('hint')}
					onPress={() => setIsSheetOpen(true)}
					trailing={!value && <Icon name="chevron-right" size={22} color="supportingText" />}
					actions={
						!!value && (
							<IconButton
								icon="close"
								variant="neutral"
								label={t('remove')}
								onPress={() => onChange(null)}
							/>
						)
					}
				/>
			</FieldGroup>
			<Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
				<MonthCalendar selectedDate={value} onSelect={selectDate} />
			</Sheet>
		</>
	);
}
