import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type SenderMute, useDeleteSenderMute, useSenderMutes } from '../../api/mutes';
import { getItems } from '../../api/pagination';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { SkeletonRows } from '../../components/Skeleton';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';

export function MutedSenderList(): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'muted.senders' });
	const query = useSenderMutes();
	const hasMutes = getItems(query.data).length > 0;

	return (
		<PagedList
			query={query}
			layout="grouped"
			getItemKey={({ id }) => id}
			renderItem={(mute) => <SenderMuteRow key={mute.id} {...mute} />}
			skeleton={<SkeletonRows count={3} leading="none" />}
			empty={
				<EmptyState emoji="🔕" color="teal" title={t('emptyTitle')} message={t('emptyMessage')} />
			}
			footer={
				hasMutes && (
					<Notice
						icon="shield-check-outline"
						title={t('noticeTitle')}
						message={t('noticeMessage')}
					/>
				)
			}
		/>
	);
}

function SenderMuteRow({ id, askText, createdAt }: SenderMute): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'muted.senders' });
	const { formatDateTime } = useFormatters();
	const runConfirmedAction = useConfirmedAction();
	const deletion = useDeleteSenderMute();

	function unmuteSender(): Promise<boolean> {
		return runConfirmedAction({
			dialog: {
				title: t('dialogTitle'),
				message: t('dialogMessage'),
				confirmLabel: t('unmute'),
				icon: 'volume-high',
			},
			runAction: () => deletion.mutateAsync(id),
			successMessage: t('unmuted'),
		});
	}

	return (
		<Row
			title={t('entry', { question: askText })}
			titleVariant="smallStrong"
			subtitle={t('mutedAt', { time: formatDateTime(createdAt) })}
			actions={
				<Button
					label={t('unmute')}
					aria-label={t('unmuteLabel', { question: askText })}
					variant="neutral"
					size="small"
					onPress={unmuteSender}
				/>
			}
		/>
	);
}
