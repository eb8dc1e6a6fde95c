import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '../../api/posts';
import type { SheetAction } from '../../components/ActionSheet';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBlockStudent } from '../../hooks/useBlockStudent';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useBoardPermissions } from './useBoardPermissions';

interface ItemMenuProps {
	itemType: 'post' | 'comment';
	item: Pick<Post, 'id' | 'author' | 'isAuthor' | 'isRemoved'>;
	onEdit?(): void;
	/** Runs after the user has confirmed. */
	onDelete(): Promise<unknown>;
}

/** Edit and Delete on the student's own item; Report on another's, and Block if it is named. */
export function ItemMenu({ itemType, item, onEdit, onDelete }: ItemMenuProps): ReactElement | null {
	const { t } = useTranslation(['board', 'common', 'safety']);
	const navigation = useAppNavigation();
	const runConfirmedAction = useConfirmedAction();
	const blockStudent = useBlockStudent();
	const { isStudent, canWrite } = useBoardPermissions();

	function confirmDeletion(): Promise<boolean> {
		return runConfirmedAction({
			dialog: {
				title: t(`${itemType}.deleteTitle`),
				message: t(`${itemType}.deleteMessage`),
				confirmLabel: t('common:delete'),
				icon: 'trash-can-outline',
				isDestructive: true,
			},
			runAction: onDelete,
			successMessage: t(`${itemType}.deleted`),
		});
	}

	function listAuthorActions(): SheetAction[] {
		const deleteAction: SheetAction = {
			label: t('common:delete'),
			icon: 'trash-can-outline',
			isDestructive: true,
			onPress: confirmDeletion,
		};
		if (!onEdit || !canWrite || item.isRemoved) {
			return [deleteAction];
		}
		return [{ label: t('common:edit'), icon: 'pencil-outline', onPress: onEdit }, deleteAction];
	}

	function listReaderActions(): SheetAction[] {
		const author = item.author ? { id: item.author.id, nickname: item.author.nickname } : undefined;
		const actions: SheetAction[] = [
			{
				label: t('common:report'),
				icon: 'flag-outline',
				isDestructive: true,
				onPress: () =>
					navigation.navigate('Report', { targetType: itemType, targetId: item.id, author }),
			},
		];
		if (author) {
			actions.push({
				label: t('safety:report.block', { nickname: author.nickname }),
				icon: 'account-cancel-outline',
				isDestructive: true,
				onPress: () => blockStudent(author),
			});
		}
		return actions;
	}

	if (!isStudent) {
		return null;
	}
	const title = t(`${itemType}.options`);
	return (
		<OverflowMenu
			title={title}
			label={title}
			color="supportingText"
			actions={item.isAuthor ? listAuthorActions() : listReaderActions()}
		/>
	);
}
