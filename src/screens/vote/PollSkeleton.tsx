import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';

export function PollSkeleton(): ReactElement {
	const tile = <SkeletonBlock width="auto" height="auto" radius={radii.lg} style={styles.fill} />;
	const tileRow = (
		<View style={styles.tileRow}>
			{tile}
			{tile}
		</View>
	);

	return (
		<Skeleton style={styles.fill}>
			<Card style={styles.card}>
				<SkeletonBlock height={5} />
				<View style={styles.question}>
					<SkeletonBlock width={72} height={72} radius={radii.pill} />
					<SkeletonBlock width="85%" height={22} />
					<SkeletonBlock width="55%" height={22} />
				</View>
				{tileRow}
				{tileRow}
				<SkeletonBlock height={40} radius={radii.pill} />
			</Card>
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	card: { flex: 1, gap: 10, borderRadius: radii.xl },
	question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
	tileRow: { flexGrow: 1, flexDirection: 'row', gap: 10, minHeight: 52 },
});
