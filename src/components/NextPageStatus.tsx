import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface NextPageStatusProps {
	/** An infinite query, or an object that reports the same states. */
	query: { isFetchingNextPage: boolean; isFetchNextPageError: boolean; fetchNextPage(): unknown };
}

export function NextPageStatus({ query }: NextPageStatusProps): ReactElement | null {
	const { t } = useTranslation();
	const { colors } = useAppTheme();

	if (query.isFetchingNextPage) {
		return (
			<ActivityIndicator
				aria-label={t('loading')}
				color={colors.supportingText}
				style={styles.status}
			/>
		);
	}
	if (!query.isFetchNextPageError) {
		return null;
	}
	return (
		<View style={styles.status}>
			<AppText variant="small" color="supportingText">
				{t('loadError.nextPage')}
			</AppText>
			<Button
				label={t('retry')}
				variant="secondary"
				size="small"
				onPress={() => query.fetchNextPage()}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	status: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
