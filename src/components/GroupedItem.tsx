import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';
import { Divider } from './Divider';

interface GroupedItemProps {
	isFirst: boolean;
	isLast: boolean;
	children: ReactNode;
}

/** One row's slice of a `FieldGroup` card, for virtualized lists that cannot wrap their rows. */
export function GroupedItem({ isFirst, isLast, children }: GroupedItemProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View
			style={[
				styles.item,
				{ backgroundColor: colors.card, borderColor: colors.border },
				isFirst && styles.first,
				isLast && styles.last,
			]}
		>
			{!isFirst && <Divider />}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	item: { borderLeftWidth: 1, borderRightWidth: 1 },
	first: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
	last: {
		marginBottom: spacing.md,
		borderBottomWidth: 1,
		borderBottomLeftRadius: radii.md,
		borderBottomRightRadius: radii.md,
	},
});
