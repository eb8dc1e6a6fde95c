import type { ReactElement, ReactNode } from 'react';
import { useActionAfterClose } from '../hooks/useActionAfterClose';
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
	/** Shown above the actions. */
	header?: ReactNode;
	actions: SheetAction[];
	onClose(): void;
}

export function ActionSheet({ header, actions, ...sheetProps }: ActionSheetProps): ReactElement {
	const { closeWithAction, runPendingAction } = useActionAfterClose(sheetProps.onClose);

	return (
		<Sheet {...sheetProps} onClosed={runPendingAction}>
			{header}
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
						onPress={() => closeWithAction(action.onPress)}
					/>
				))}
			</FieldGroup>
		</Sheet>
	);
}
