import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FriendAsk } from '../../api/asks';
import type { SheetAction } from '../../components/ActionSheet';
import type { IconButtonProps } from '../../components/IconButton';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface FriendAskMenuProps extends Pick<IconButtonProps, 'color' | 'style'> {
	ask: FriendAsk;
}

export function FriendAskMenu({ ask, ...buttonProps }: FriendAskMenuProps): ReactElement {
	const { t } = useTranslation(['ask', 'common']);
	const navigation = useAppNavigation();
	const author = { id: ask.owner.id, nickname: ask.owner.nickname };
	const title = t('feed.options');

	const actions: SheetAction[] = [
		{
			label: t('answer.anonymity'),
			icon: 'shield-check-outline',
			onPress: () => navigation.navigate('Anonymity'),
		},
		{
			label: t('common:report'),
			icon: 'flag-outline',
			isDestructive: true,
			onPress: () => navigation.navigate('Report', { targetType: 'ask', targetId: ask.id, author }),
		},
	];

	return <OverflowMenu {...buttonProps} title={title} label={title} actions={actions} />;
}
