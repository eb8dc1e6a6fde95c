import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useCoinHistory } from '../../api/coins';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenTab } from '../../hooks/useOpenTab';
import { BalanceCards } from './BalanceCards';
import { CoinTransactionRow } from './CoinTransactionRow';

export function CoinHistoryScreen(): ReactElement {
	const { t } = useTranslation('store');
	const { formatDay } = useFormatters();
	const openTab = useOpenTab();
	const history = useCoinHistory();
	const { refetch: refetchBalances } = useMe();

	return (
		<Screen title={t('history.title')}>
			<PagedList
				query={history}
				layout="grouped"
				header={<BalanceCards />}
				onRefresh={refetchBalances}
				getItemKey={({ id }) => id}
				getSectionTitle={({ createdAt }) => formatDay(createdAt)}
				renderItem={(transaction) => <CoinTransactionRow transaction={transaction} />}
				skeleton={<SkeletonRows count={7} />}
				empty={
					<EmptyState
						emoji="🪙"
						color="orange"
						title={t('history.emptyTitle')}
						message={t('history.emptyMessage')}
						action={{ label: t('history.emptyAction'), onPress: () => openTab('VoteTab') }}
					/>
				}
			/>
		</Screen>
	);
}
