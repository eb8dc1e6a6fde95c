import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingVerifications } from '../../api/moderation';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SkeletonCards } from '../../components/Skeleton';
import { RejectSheet } from './RejectSheet';
import { VerificationCard } from './VerificationCard';

export function VerificationQueue({ onRefresh }: { onRefresh(): unknown }): ReactElement {
	const { t } = useTranslation('moderation', { keyPrefix: 'verifications' });
	const query = usePendingVerifications();
	const [sheet, setSheet] = useState<{ verificationId: string; isOpen: boolean }>();

	return (
		<>
			<PagedList
				query={query}
				renderItem={(verification) => (
					<VerificationCard
						key={verification.id}
						verification={verification}
						onReject={() => setSheet({ verificationId: verification.id, isOpen: true })}
					/>
				)}
				getItemKey={({ id }) => id}
				onRefresh={onRefresh}
				skeleton={<SkeletonCards count={2} variant="gradient" />}
				empty={
					<EmptyState emoji="🎓" color="blue" title={t('emptyTitle')} message={t('emptyMessage')} />
				}
			/>
			{sheet && (
				<RejectSheet
					key={sheet.verificationId}
					{...sheet}
					onClose={() => setSheet({ ...sheet, isOpen: false })}
				/>
			)}
		</>
	);
}
