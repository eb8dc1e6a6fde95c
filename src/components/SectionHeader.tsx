import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
	title: string;
	trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
	return (
		<View style={styles.header}>
			<AppText role="heading" variant="bodyStrong" style={styles.title}>
				{title}
			</AppText>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
	title: { flex: 1 },
});
