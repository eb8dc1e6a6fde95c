import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueCounts } from '../../api/moderation';
import { IconButton } from '../../components/IconButton';
import { ListControls } from '../../components/ListControls';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import type { ScreenProps } from '../../navigation/types';
import { CaseQueue } from './CaseQueue';
import { VerificationQueue } from './VerificationQueue';

type Queue = 'cases' | 'verifications';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
	const { t } = useTranslation(['moderation', 'common']);
	const [queue, setQueue] = useState<Queue>('cases');
	const { data: counts, refetch: refetchCounts } = useQueueCounts();

	function buildOption(value: Queue, itemCount = 0): { value: Queue; label: string } {
		const title = t(`${value}.title`);
		return { value, label: itemCount > 0 ? `${title} · ${itemCount}` : title };
	}

	function showQueue(value: Queue): void {
		setQueue(value);
		void refetchCounts();
	}

	return (
		<TabScreen
			title={t('common:tabs.moderation')}
			offlineMessage={t('offline')}
			headerActions={
				<IconButton
					icon="history"
					label={t('history.title')}
					variant="outlined"
					onPress={() => navigation.navigate('ModerationHistory')}
				/>
			}
		>
			<ListControls>
				<SegmentedControl
					options={[
						buildOption('cases', counts?.caseCount),
						buildOption('verifications', counts?.verificationCount),
					]}
					value={queue}
					onChange={showQueue}
				/>
			</ListControls>
			{queue === 'cases' ? (
				<CaseQueue onRefresh={refetchCounts} />
			) : (
				<VerificationQueue onRefresh={refetchCounts} />
			)}
		</TabScreen>
	);
}
