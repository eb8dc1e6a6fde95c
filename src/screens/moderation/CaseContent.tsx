import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportCase } from '../../api/moderation';
import { IconLabel } from '../../components/IconLabel';
import { Notice } from '../../components/Notice';
import { sharedStyles } from './sharedStyles';
import { SnapshotView } from './SnapshotView';

interface CaseContentProps {
	reportCase: ReportCase;
	/** Further lines of metadata. */
	children?: ReactNode;
}

/** Each reported version of an item, and what the moderator may know about its author. */
export function CaseContent({ reportCase, children }: CaseContentProps): ReactElement {
	const { snapshots, targetType, isAnonymous } = reportCase;
	const { t } = useTranslation('moderation', { keyPrefix: 'content' });
	const nickname = targetType === 'user' ? undefined : snapshots.at(-1)?.authorNickname;

	return (
		<>
			{snapshots.length === 0 && <Notice tone="neutral" message={t('erased')} />}
			{snapshots.map((snapshot, index) => (
				<SnapshotView
					key={index}
					snapshot={snapshot}
					targetType={targetType}
					isEdited={index > 0}
				/>
			))}
			{!!(children || isAnonymous || nickname) && (
				<View style={sharedStyles.details}>
					{children}
					{isAnonymous && <IconLabel icon="incognito" label={t('anonymousAuthor')} />}
					{!!nickname && (
						<IconLabel icon="account-outline" label={t('namedAuthor', { nickname })} />
					)}
				</View>
			)}
		</>
	);
}
