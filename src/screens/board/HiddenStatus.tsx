import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '../../api/posts';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';

type HiddenStatusProps = Pick<Post, 'isRemoved'>;

const UNDER_REVIEW = { labelKey: 'hidden', tone: 'warning', icon: 'eye-off-outline' } as const;
const REMOVED = { labelKey: 'removed', tone: 'error', icon: 'cancel' } as const;

export function HiddenTag({ isRemoved }: HiddenStatusProps): ReactElement {
	const { t } = useTranslation('board');
	const { labelKey, ...appearance } = isRemoved ? REMOVED : UNDER_REVIEW;
	return <Tag {...appearance} label={t(labelKey)} />;
}

export function HiddenPostNotice({ isRemoved }: HiddenStatusProps): ReactElement {
	const { t } = useTranslation('board');
	const { labelKey, ...appearance } = isRemoved ? REMOVED : UNDER_REVIEW;
	return <Notice {...appearance} title={t(labelKey)} message={t('post.hiddenMessage')} />;
}
