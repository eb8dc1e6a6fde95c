import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmojiTile } from './EmojiTile';
import { FieldGroup } from './FieldGroup';
import { Row } from './Row';

const RULES = [
	{ key: 'kindness', emoji: '💛', color: 'violet' },
	{ key: 'privacy', emoji: '🔒', color: 'blue' },
	{ key: 'honesty', emoji: '🎒', color: 'teal' },
	{ key: 'reporting', emoji: '🙋', color: 'orange' },
] as const;

export function CommunityRules(): ReactElement {
	const { t } = useTranslation('onboarding');

	return (
		<FieldGroup footnote={t('rules.consequence')}>
			{RULES.map(({ key, emoji, color }) => (
				<Row
					key={key}
					leading={<EmojiTile emoji={emoji} color={color} size={48} />}
					title={t(`rules.${key}.title`)}
					subtitle={t(`rules.${key}.message`)}
				/>
			))}
		</FieldGroup>
	);
}
