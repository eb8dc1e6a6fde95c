import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReceivedInterest } from '../../api/interests';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { spacing } from '../../theme';
import { InterestCard } from './InterestCard';

/** The newest of `interests`, few enough to leave the friend list below them in view. */
export function RecentInterests({ interests }: { interests: ReceivedInterest[] }): ReactElement {
	const { t } = useTranslation('interests');
	const navigation = useAppNavigation();
	const isSmallScreen = useIsSmallScreen();
	const isLargeText = useIsLargeText();
	const maxCount = isSmallScreen || isLargeText ? 1 : 2;

	return (
		<>
			<SectionHeader
				title={t('title')}
				trailing={
					<Button
						label={t('seeAll')}
						variant="text"
						size="small"
						onPress={() => navigation.navigate('Interests')}
						style={styles.link}
					/>
				}
			/>
			{interests.slice(0, maxCount).map((interest) => (
				<InterestCard key={interest.id} {...interest} />
			))}
		</>
	);
}

const styles = StyleSheet.create({
	link: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
