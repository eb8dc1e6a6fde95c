import { type ReactElement, useRef } from 'react';
import { FieldGroup } from './FieldGroup';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction {
	label: string;
	icon: IconName;
	description?: string;
	isDestructive?: boolean;
	disabled?: boolean;
	/** Runs after the sheet has left the screen, so it may present anything. */
	onPress(): void;
}

interface ActionSheetProps {
	isOpen: boolean;
	title: string;
	actions: SheetAction[];
	onClose(): void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
	const selectedActionRef = useRef<SheetAction>(null);

	function selectAction(action: SheetAction): void {
		selectedActionRef.current = action;
		sheetProps.onClose();
	}

	function runSelectedAction(): void {
		selectedActionRef.current?.onPress();
		selectedActionRef.current = null;
	}

	return (
		<Sheet {...sheetProps} onClosed={runSelectedAction}>
			<FieldGroup>
				{actions.map((action) => (
					<Row
						key={action.label}
						title={action.label}
						titleVariant="bodyStrong"
						subtitle={action.description}
						icon={action.icon}
						tone={action.isDestructive ? 'error' : 'info'}
						disabled={action.disabled}
						onPress={() => selectAction(action)}
					/>
				))}
			</FieldGroup>
		</Sheet>
	);
}
