import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { FieldGroup } from '../../components/FieldGroup';
import { NoteIllustration } from '../../components/NoteIllustration';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { ExportRow } from './ExportRow';

const illustration = <NoteIllustration emoji="👋" color="rose" />;

export function DeletionConsequencesSkeleton(): ReactElement {
	const { t } = useTranslation('settings');

	return (
		<>
			{illustration}
			<SectionHeader title={t('whatHappens')} />
			<SkeletonRows count={3} leading="tile" />
		</>
	);
}

export function DeletionConsequences({
	erasureDelayDays,
}: {
	erasureDelayDays: number;
}): ReactElement {
	const { t } = useTranslation('settings');
	// The gender stays from the first Profile Setup on, also during a change of school.
	const profileState = useCurrentUser().gender === null ? 'withoutProfile' : 'withProfile';

	return (
		<>
			{illustration}
			<FieldGroup title={t('whatHappens')}>
				<Row
					icon="eye-off-outline"
					title={t('deleteAccount.closure.title')}
					subtitle={t(`deleteAccount.closure.${profileState}`)}
				/>
				<Row
					icon="calendar-remove-outline"
					title={t('deleteAccount.erasure.title', { days: erasureDelayDays })}
					subtitle={t(`deleteAccount.erasure.${profileState}`)}
				/>
				{profileState === 'withProfile' && (
					<Row
						icon="heart-outline"
						title={t('deleteAccount.votes.title')}
						subtitle={t('deleteAccount.votes.message')}
					/>
				)}
			</FieldGroup>
			<FieldGroup>
				<ExportRow />
			</FieldGroup>
		</>
	);
}
