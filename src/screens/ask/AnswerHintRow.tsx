import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Answer, useBuyAnswerHint } from '../../api/answers';
import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { CoinIcon } from '../../components/CoinIcon';
import { IconTile } from '../../components/IconTile';
import { PrimeCoinIcon } from '../../components/PrimeCoinIcon';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';

export interface AnswerHintProps {
	answer: Answer;
	onNotEnoughCoins(price: number): void;
}

const ICON_TILE_SIZE = 32;

export function AnswerHintRow(props: AnswerHintProps): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'hint' });
	const { hint } = props.answer;

	switch (hint.status) {
		case 'unavailable':
			return (
				<Row
					leading={<IconTile icon="eye-off-outline" tone="neutral" size={ICON_TILE_SIZE} />}
					title={t('unavailable')}
					titleVariant="small"
				/>
			);
		case 'locked':
			return (
				<Row
					leading={<IconTile icon="lock-outline" size={ICON_TILE_SIZE} />}
					title={t('locked')}
					titleVariant="smallStrong"
					actions={<BuyHintButton {...props} price={hint.price} />}
				/>
			);
		case 'open':
			return (
				<Row
					leading={<IconTile icon="school-outline" tone="success" size={ICON_TILE_SIZE} />}
					title={t('grade', { grade: hint.grade })}
					titleVariant="smallStrong"
				/>
			);
	}
}

function BuyHintButton({
	answer,
	price,
	onNotEnoughCoins,
}: AnswerHintProps & { price: number }): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'hint' });
	const { haptics } = useServices();
	const { showErrorToast } = useToast();
	const isOnline = useIsOnline();
	const purchase = useBuyAnswerHint();

	async function buyHint(): Promise<void> {
		try {
			await purchase.mutateAsync(answer.id);
			haptics.playHaptic('success');
		} catch (error) {
			if (hasErrorCode(error, 'not_enough_coins')) {
				onNotEnoughCoins(price);
			} else {
				showErrorToast(error);
			}
		}
	}

	const isFree = price === 0;
	return (
		<Button
			label={isFree ? t('free') : String(price)}
			aria-label={isFree ? t('openFree') : t('buy', { price })}
			leading={isFree ? <PrimeCoinIcon size={18} /> : <CoinIcon size={18} />}
			size="small"
			disabled={!isOnline}
			onPress={buyHint}
		/>
	);
}
