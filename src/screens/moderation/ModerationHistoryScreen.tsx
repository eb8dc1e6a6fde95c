import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type HistorySection, useModerationHistory } from '../../api/moderation';
import { EmptyState } from '../../components/EmptyState';
import { ListControls } from '../../components/ListControls';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonCards } from '../../components/Skeleton';
import { ActionCard } from './ActionCard';

const SECTIONS: HistorySection[] = ['actions', 'suspensions'];

export function ModerationHistoryScreen(): ReactElement {
	const { t } = useTranslation('moderation');
	const [section, setSection] = useState<HistorySection>('actions');
	const query = useModerationHistory(section);

	return (
		<Screen title={t('history.title')} offlineMessage={t('offline')}>
			<ListControls>
				<SegmentedControl
					options={SECTIONS.map((value) => ({ value, label: t(`history.${value}.title`) }))}
					value={section}
					onChange={setSection}
				/>
			</ListControls>
			<PagedList
				key={section}
				query={query}
				renderItem={(action) => <ActionCard key={action.id} action={action} />}
				getItemKey={({ id }) => id}
				skeleton={<SkeletonCards count={3} variant="text" />}
				empty={
					<EmptyState
						emoji={section === 'actions' ? '📋' : '🌈'}
						title={t(`history.${section}.emptyTitle`)}
						message={t(`history.${section}.emptyMessage`)}
					/>
				}
			/>
		</Screen>
	);
}
