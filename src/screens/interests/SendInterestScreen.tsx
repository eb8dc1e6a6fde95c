import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { INTEREST_PRICE, useSendInterest } from '../../api/interests';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FieldGroup } from '../../components/FieldGroup';
import { Row } from '../../components/Row';
import { SheetFrame } from '../../components/SheetFrame';
import { useClientId } from '../../hooks/useClientId';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { InterestCard } from './InterestCard';

export function SendInterestScreen({
	route,
	navigation,
}: ScreenProps<'SendInterest'>): ReactElement {
	const { targetId, nickname } = route.params;
	const { t } = useTranslation('interests', { keyPrefix: 'send' });
	const { grade, isPrime, primeCoins } = useCurrentUser();
	const { closeScreen } = useScreenExit();
	const { showToast } = useToast();
	const getErrorMessage = useErrorMessage();
	const { clientId } = useClientId();
	const sendInterest = useSendInterest();
	// The payment lowers the balance before the sheet has faded out.
	const isSubmitted = sendInterest.isPending || sendInterest.isSuccess;
	const canPay = isSubmitted || (isPrime && primeCoins >= INTEREST_PRICE);
	const balanceText = t(canPay ? 'balance' : 'lowBalance', { primeCoins, price: INTEREST_PRICE });

	function submitInterest(): void {
		sendInterest.mutate(
			{ targetId, clientId },
			{
				onSuccess() {
					showToast(t('sent'));
					closeScreen();
				},
			},
		);
	}

	return (
		<SheetFrame
			title={t('title')}
			onClose={navigation.goBack}
			footer={
				<>
					{canPay && sendInterest.error ? (
						<FieldError message={getErrorMessage(sendInterest.error)} />
					) : (
						<AppText variant="small" color="supportingText" align="center">
							{isPrime ? balanceText : t('primeRequired', { price: INTEREST_PRICE })}
						</AppText>
					)}
					{canPay ? (
						<Button
							label={t('submit', { price: INTEREST_PRICE })}
							icon="heart"
							isLoading={isSubmitted}
							onPress={submitInterest}
						/>
					) : (
						<Button
							label={t('openStore')}
							icon="crown"
							variant="coin"
							onPress={() => navigation.replace('Store')}
						/>
					)}
				</>
			}
		>
			<AppText color="supportingText">{t('preview', { nickname })}</AppText>
			<InterestCard gradeHint={grade} />
			<FieldGroup>
				<Row icon="incognito" title={t('anonymousTitle')} subtitle={t('anonymousMessage')} />
				<Row icon="clock-outline" title={t('limitTitle')} subtitle={t('limitMessage')} />
			</FieldGroup>
		</SheetFrame>
	);
}
