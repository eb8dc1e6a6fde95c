import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../api/account';
import { useActionAfterClose } from '../hooks/useActionAfterClose';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenTab } from '../hooks/useOpenTab';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { CoinIcon } from './CoinIcon';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';

interface NotEnoughCoinsSheetProps {
	/** The price that the balance did not cover. The sheet is closed while it is null. */
	price: number | null;
	onClose(): void;
}

export function NotEnoughCoinsSheet({ price, onClose }: NotEnoughCoinsSheetProps): ReactElement {
	const { t } = useTranslation('vote');
	const { coins } = useCurrentUser();
	const navigation = useAppNavigation();
	const openTab = useOpenTab();
	const { closeWithAction, runPendingAction } = useActionAfterClose(onClose);

	// Outlives `price`, so that the content does not change while the sheet fades out.
	const [shownPrice, setShownPrice] = useState(price ?? 1);
	if (price !== null && price !== shownPrice) {
		setShownPrice(price);
	}

	return (
		<Sheet
			isOpen={price !== null}
			title={t('notEnoughCoins.title')}
			onClose={onClose}
			onClosed={runPendingAction}
			footer={
				<>
					<Button
						label={t('notEnoughCoins.vote')}
						icon="vote-outline"
						onPress={() => closeWithAction(() => openTab('VoteTab'))}
					/>
					<Button
						label={t('notEnoughCoins.store')}
						variant="secondary"
						onPress={() => closeWithAction(() => navigation.navigate('Store'))}
					/>
				</>
			}
		>
			<View style={styles.balance}>
				<CoinIcon size={44} />
				<AppText variant="display">
					{coins}
					<AppText variant="title" color="supportingText">{` / ${shownPrice}`}</AppText>
				</AppText>
			</View>
			<ProgressBar label={t('notEnoughCoins.progress')} value={coins / shownPrice} />
			<AppText color="supportingText" align="center">
				{t('notEnoughCoins.message', { price: shownPrice })}
			</AppText>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	balance: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: spacing.md,
		paddingTop: spacing.sm,
	},
});
