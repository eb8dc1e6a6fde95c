import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { AppText } from '../../components/AppText';
import { GradientCard } from '../../components/GradientCard';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { radii, spacing } from '../../theme';
import type { PrimeSubscription } from './usePrimeSubscription';

const PERKS = [
	{ name: 'doubleCoins', icon: 'star-four-points' },
	{ name: 'weeklyGrant', icon: 'diamond-stone' },
	{ name: 'interest', icon: 'heart' },
	{ name: 'askHints', icon: 'lightbulb-on' },
] as const;

interface PrimeCardProps {
	subscription: PrimeSubscription;
	/** Drawn under the perks, or above them where it would be out of view. */
	children: ReactNode;
}

export function PrimeCard({
	subscription: { state, price },
	children,
}: PrimeCardProps): ReactElement {
	const { t } = useTranslation('store');
	const { formatDate } = useFormatters();
	const { primeUntil } = useCurrentUser();
	const isSmallScreen = useIsSmallScreen();
	const isLargeText = useIsLargeText();
	const arePerksLast = isSmallScreen || isLargeText;
	const terms =
		state === 'active' && primeUntil
			? t(price ? 'prime.renewsOn' : 'prime.activeUntil', { date: formatDate(primeUntil), price })
			: t('prime.terms');

	return (
		<GradientCard color="prime" style={styles.card}>
			<View>
				<View style={styles.topRow}>
					<Icon name="crown" size={40} color="coin" />
					{state === 'active' && (
						<Tag tone="success" icon="check-decagram" label={t('tags.active')} />
					)}
					{state === 'pending' && (
						<Tag tone="warning" icon="clock-outline" label={t('tags.pending')} />
					)}
					{state === 'lapsed' && <Tag tone="neutral" label={t('tags.lapsed')} />}
				</View>
				<AppText role="heading" variant="headline" color="onPrimary">
					{t('prime.title')}
				</AppText>
				<AppText variant="small" color="onPrimary">
					{terms}
				</AppText>
			</View>
			{arePerksLast && children}
			{PERKS.map(({ name, icon }) => (
				<View key={name} accessible style={styles.perk}>
					<View style={styles.perkIcon}>
						<Icon name={icon} size={22} color="coin" />
					</View>
					<View style={styles.perkTexts}>
						<AppText variant="bodyStrong" color="onPrimary">
							{t(`perks.${name}.title`)}
						</AppText>
						<AppText variant="small" color="onPrimary" style={styles.perkDescription}>
							{t(`perks.${name}.description`)}
						</AppText>
					</View>
				</View>
			))}
			{!arePerksLast && children}
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.lg, padding: 20 },
	topRow: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		marginBottom: spacing.sm,
	},
	perk: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
	perkIcon: {
		alignItems: 'center',
		justifyContent: 'center',
		width: 40,
		height: 40,
		borderRadius: radii.md,
		backgroundColor: 'rgba(255, 255, 255, 0.12)',
	},
	perkTexts: { flex: 1 },
	perkDescription: { opacity: 0.8 },
});
