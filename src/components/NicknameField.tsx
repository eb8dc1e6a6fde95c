import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { StringSchema } from 'yup';
import { ApiError } from '../api/errors';
import { useNicknameAvailability } from '../api/profile';
import { TEXT_LIMITS } from '../api/textLimits';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useAppTheme } from '../theme';
import { createTextSchema } from '../utils/graphemes';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface NicknameStatus {
	isChecking?: boolean;
	isAvailable?: boolean;
	errorMessage?: string;
}

export function useNicknameSchema(): StringSchema<string> {
	const { t } = useTranslation('onboarding');
	return createTextSchema(TEXT_LIMITS.nickname, t('nickname.length', TEXT_LIMITS.nickname));
}

/** A check that gets no answer reports nothing, because saving checks the nickname again. */
function useNicknameStatus(nickname: string, savedNickname?: string): NicknameStatus {
	const { t } = useTranslation('errors');
	const getErrorMessage = useErrorMessage();
	const hasValidLength = useNicknameSchema().isValidSync(nickname);
	const hasStoppedTyping = useDebouncedValue(nickname) === nickname;
	const { data, error, isLoading } = useNicknameAvailability(
		nickname,
		hasValidLength && hasStoppedTyping && nickname !== savedNickname,
	);

	if (error instanceof ApiError && error.field === 'nickname') {
		return { errorMessage: getErrorMessage(error) };
	}
	if (data?.isAvailable === false) {
		return { errorMessage: t('codes.nickname_taken') };
	}
	return { isChecking: isLoading, isAvailable: data?.isAvailable };
}

type NicknameFieldProps = Pick<
	TextFieldProps,
	'ref' | 'value' | 'onChangeText' | 'error' | 'editable'
> & {
	/** The account's current nickname, which needs no check. */
	savedNickname?: string;
};

/** A nickname input that checks availability while the student types. */
export function NicknameField({
	error,
	savedNickname,
	...inputProps
}: NicknameFieldProps): ReactElement {
	const { t } = useTranslation('onboarding');
	const { colors } = useAppTheme();
	const status = useNicknameStatus(inputProps.value.trim(), savedNickname);
	const availableMessage = status.isAvailable && !error ? t('nickname.available') : undefined;
	useAnnouncement(availableMessage);

	return (
		<TextField
			{...inputProps}
			label={t('nickname.label')}
			hint={availableMessage ?? t('nickname.hint')}
			error={error ?? status.errorMessage}
			maxGraphemes={TEXT_LIMITS.nickname.max}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			enterKeyHint="done"
			trailing={
				<>
					{status.isChecking && <ActivityIndicator aria-hidden color={colors.supportingText} />}
					{!!availableMessage && <Icon name="check-circle" size={20} color="successText" />}
				</>
			}
		/>
	);
}
