import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FieldGroup } from '../../components/FieldGroup';
import { AuthorAvatar } from './AuthorAvatar';
import { useBoardPermissions } from './useBoardPermissions';

interface IdentityFieldProps {
	isAnonymous: boolean;
	onChange(isAnonymous: boolean): void;
}

export function IdentityField({ isAnonymous, onChange }: IdentityFieldProps): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const { nickname, avatarUrl } = useCurrentUser();
	const { canBeAnonymous } = useBoardPermissions();
	const author = { nickname: nickname ?? '', avatarUrl };

	return (
		<FieldGroup title={t('identity.title')}>
			<ChoiceRow
				leading={<AuthorAvatar author={null} size={40} />}
				title={t('common:anonymous')}
				subtitle={t(canBeAnonymous ? 'identity.anonymousMessage' : 'identity.anonymousDisabled')}
				disabled={!canBeAnonymous}
				isSelected={isAnonymous}
				onPress={() => onChange(true)}
			/>
			<ChoiceRow
				leading={<AuthorAvatar author={author} size={40} />}
				title={author.nickname}
				subtitle={t('identity.namedMessage')}
				isSelected={!isAnonymous}
				onPress={() => onChange(false)}
			/>
		</FieldGroup>
	);
}
