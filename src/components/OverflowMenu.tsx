import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton, type IconButtonProps } from './IconButton';

interface OverflowMenuProps extends Partial<Pick<IconButtonProps, 'label' | 'color' | 'style'>> {
	actions: SheetAction[];
	title?: string;
}

/** The three-dot button with its action sheet. */
export function OverflowMenu({
	actions,
	title,
	label,
	...buttonProps
}: OverflowMenuProps): ReactElement {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<IconButton
				{...buttonProps}
				icon="dots-vertical"
				label={label ?? t('moreOptions')}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet
				isOpen={isOpen}
				title={title ?? t('moreOptions')}
				actions={actions}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
