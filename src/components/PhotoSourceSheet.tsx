import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../services/photos';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface PhotoSourceSheetProps {
	isOpen: boolean;
	title: string;
	extraActions?: SheetAction[];
	onSelect(source: PhotoSource): void;
	onClose(): void;
}

export function PhotoSourceSheet({
	extraActions = [],
	onSelect,
	...sheetProps
}: PhotoSourceSheetProps): ReactElement {
	const { t } = useTranslation('photos');
	const actions: SheetAction[] = [
		{ label: t('choosePhoto'), icon: 'image-outline', onPress: () => onSelect('library') },
		{ label: t('takePhoto'), icon: 'camera-outline', onPress: () => onSelect('camera') },
		...extraActions,
	];

	return <ActionSheet {...sheetProps} actions={actions} />;
}
