import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import type { AvatarDraft } from '../../hooks/useAvatarDraft';
import { spacing } from '../../theme';

interface AvatarRemovalFieldProps {
	draft: AvatarDraft;
	nickname: string;
}

/** Replaces `AvatarField` during a suspension, when the server refuses a new photo. */
export function AvatarRemovalField({ draft, nickname }: AvatarRemovalFieldProps): ReactElement {
	const { t } = useTranslation('onboarding');

	return (
		<View style={styles.field}>
			<Avatar nickname={nickname} avatarUrl={draft.previewUri} size={96} />
			{draft.previewUri !== null && (
				<Button
					variant="destructive"
					size="small"
					label={t('avatar.remove')}
					onPress={draft.removeAvatar}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { alignItems: 'center', gap: spacing.md },
});
