import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOutboxEntries } from '../../store/outboxSlice';
import { signOut } from '../../store/sessionThunks';

export function SignOutRow(): ReactElement {
	const { t } = useTranslation(['settings', 'common']);
	const confirm = useConfirm();
	const dispatch = useAppDispatch();
	const unsentCount = useAppSelector(selectOutboxEntries).length;

	async function confirmSignOut(): Promise<void> {
		const isConfirmed = await confirm({
			icon: 'logout',
			title: t('signOut.title'),
			message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
			confirmLabel: t('common:signOut'),
			isDestructive: unsentCount > 0,
		});
		if (isConfirmed) {
			await dispatch(signOut());
		}
	}

	return <Row icon="logout" tone="neutral" title={t('common:signOut')} onPress={confirmSignOut} />;
}
