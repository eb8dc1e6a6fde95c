import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ReportCase, useReportCases } from '../../api/moderation';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SkeletonCards } from '../../components/Skeleton';
import { CaseCard } from './CaseCard';
import { SuspendSheet } from './SuspendSheet';

export function CaseQueue({ onRefresh }: { onRefresh(): unknown }): ReactElement {
	const { t } = useTranslation('moderation', { keyPrefix: 'cases' });
	const query = useReportCases();
	// The sheet outlives its card, and keeps its draft until another case opens it.
	const [sheet, setSheet] = useState<{ reportCase: ReportCase; isOpen: boolean }>();

	return (
		<>
			<PagedList
				query={query}
				renderItem={(reportCase) => (
					<CaseCard
						key={reportCase.id}
						reportCase={reportCase}
						onSuspend={() => setSheet({ reportCase, isOpen: true })}
					/>
				)}
				getItemKey={({ id }) => id}
				onRefresh={onRefresh}
				skeleton={<SkeletonCards count={3} variant="text" />}
				empty={
					<EmptyState emoji="🌿" color="teal" title={t('emptyTitle')} message={t('emptyMessage')} />
				}
			/>
			{sheet && (
				<SuspendSheet
					key={sheet.reportCase.id}
					{...sheet}
					onClose={() => setSheet({ ...sheet, isOpen: false })}
				/>
			)}
		</>
	);
}
