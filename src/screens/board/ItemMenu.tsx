import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '../../api/posts';
import type { SheetAction } from '../../components/ActionSheet';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useBoardPermissions } from './useBoardPermissions';

interface ItemMenuProps {
	itemType: 'post' | 'comment';
	item: Pick<Post, 'id' | 'author' | 'isAuthor'>;
	onEdit?(): void;
	/** Runs after the user has confirmed. */
	onDelete(): Promise<unknown>;
}

/** Edit and Delete on the student's own post or comment, and Report on anyone else's. */
export function ItemMenu({ itemType, item, onEdit, onDelete }: ItemMenuProps): ReactElement | null {
	const { t } = useTranslation(['board', 'common']);
	const navigation = useAppNavigation();
	const confirm = useConfirm();
	const { showToast, showErrorToast } = useToast();
	const { isStudent, canWrite } = useBoardPermissions();

	function openReport(): void {
		const author = item.author ? { id: item.author.id, nickname: item.author.nickname } : undefined;
		navigation.navigate('Report', { targetType: itemType, targetId: item.id, author });
	}

	async function confirmDeletion(): Promise<void> {
		const isConfirmed = await confirm({
			title: t(`${itemType}.deleteTitle`),
			message: t(`${itemType}.deleteMessage`),
			confirmLabel: t('common:delete'),
			icon: 'trash-can-outline',
			isDestructive: true,
		});
		if (isConfirmed) {
			await onDelete().then(() => showToast(t(`${itemType}.deleted`)), showErrorToast);
		}
	}

	if (!isStudent) {
		return null;
	}

	const actions: SheetAction[] = [];
	if (item.isAuthor && canWrite && onEdit) {
		actions.push({ label: t('common:edit'), icon: 'pencil-outline', onPress: onEdit });
	}
	if (item.isAuthor) {
		actions.push({
			label: t('common:delete'),
			icon: 'trash-can-outline',
			isDestructive: true,
			onPress: confirmDeletion,
		});
	} else {
		actions.push({
			label: t('common:report'),
			icon: 'flag-outline',
			isDestructive: true,
			onPress: openReport,
		});
	}
	const title = t(`${itemType}.options`);
	return <OverflowMenu title={title} label={title} color="supportingText" actions={actions} />;
}
