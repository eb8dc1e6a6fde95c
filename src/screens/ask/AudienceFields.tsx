import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AskAudience } from '../../api/asks';
import type { Schoolmate } from '../../api/friends';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FieldGroup } from '../../components/FieldGroup';
import { spacing } from '../../theme';
import { AUDIENCE_ICONS } from './OwnAskCard';

interface AudienceFieldsProps {
	audience: AskAudience;
	selectedFriends: Schoolmate[];
	onSelectAudience(audience: AskAudience): void;
	onRemoveFriend(friend: Schoolmate): void;
}

export function AudienceFields({
	audience,
	selectedFriends,
	onSelectAudience,
	onRemoveFriend,
}: AudienceFieldsProps): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'audience' });

	return (
		<FieldGroup title={t('title')} footnote={t('footnote')}>
			{(['all', 'selected'] as const).map((option) => (
				<ChoiceRow
					key={option}
					icon={AUDIENCE_ICONS[option]}
					title={t(option)}
					subtitle={t(`${option}Description`)}
					isSelected={audience === option}
					onPress={() => onSelectAudience(option)}
				/>
			))}
			{audience === 'selected' && selectedFriends.length > 0 && (
				<View style={styles.friends}>
					{selectedFriends.map((friend) => (
						<Button
							key={friend.id}
							label={friend.nickname}
							aria-label={t('removeFriend', { nickname: friend.nickname })}
							icon="close"
							variant="secondary"
							size="small"
							onPress={() => onRemoveFriend(friend)}
							style={styles.friend}
						/>
					))}
				</View>
			)}
		</FieldGroup>
	);
}

const styles = StyleSheet.create({
	friends: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
	friend: { maxWidth: '100%' },
});
