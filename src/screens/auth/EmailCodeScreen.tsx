import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendEmailCode, useSignInWithCode } from '../../api/emailSignIn';
import { hasErrorCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { formatCountdown } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/types';
import { CODE_LENGTH, CodeInput } from './CodeInput';

function isCodeRefusal(error: unknown): boolean {
	return hasErrorCode(error, 'incorrect_code', 'code_expired');
}

export function EmailCodeScreen({ route, navigation }: ScreenProps<'EmailCode'>): ReactElement {
	const { email, resendAvailableAt } = route.params;
	const { t } = useTranslation(['auth', 'common']);
	const language = useLanguage();
	const getErrorMessage = useErrorMessage();
	const { showToast, showErrorToast } = useToast();
	const signIn = useSignInWithCode();
	const sendEmailCode = useSendEmailCode();
	const resendDelaySeconds = useCountdown(resendAvailableAt);
	const [code, setCode] = useState('');
	const isComplete = code.length === CODE_LENGTH;

	function submitCode(submittedCode: string): void {
		signIn.mutate({ email, code: submittedCode }, { onError: clearRefusedCode });
	}

	function clearRefusedCode(error: Error): void {
		if (isCodeRefusal(error)) {
			setCode('');
		}
	}

	function changeCode(newCode: string): void {
		if (signIn.isPending || newCode === code) {
			return;
		}
		setCode(newCode);
		signIn.reset();
		if (newCode.length === CODE_LENGTH) {
			submitCode(newCode);
		}
	}

	async function resendCode(): Promise<void> {
		try {
			navigation.setParams(await sendEmailCode.mutateAsync({ email, language }));
			setCode('');
			signIn.reset();
			showToast(t('code.resent'));
		} catch (error) {
			showErrorToast(error);
		}
	}

	return (
		<FormScreen
			heading={t('code.title')}
			subheading={t('code.message', { email })}
			offlineMessage={t('offline')}
			footer={
				<Button
					label={signIn.isError && isComplete ? t('common:retry') : t('common:continue')}
					disabled={!isComplete}
					isLoading={signIn.isPending}
					onPress={() => submitCode(code)}
				/>
			}
		>
			<CodeInput
				label={t('code.label')}
				code={code}
				hasError={isCodeRefusal(signIn.error)}
				onChange={changeCode}
			/>
			<FieldError message={signIn.isError ? getErrorMessage(signIn.error) : undefined} />
			<AppText variant="small" color="supportingText" align="center">
				{t('code.hint')}
			</AppText>
			{resendDelaySeconds > 0 ? (
				<AppText variant="smallStrong" color="supportingText" align="center">
					{t('code.resendIn', { countdown: formatCountdown(resendDelaySeconds) })}
				</AppText>
			) : (
				<Button variant="text" size="medium" label={t('code.resend')} onPress={resendCode} />
			)}
		</FormScreen>
	);
}
