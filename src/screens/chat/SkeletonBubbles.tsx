import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { BUBBLE_RADIUS } from './MessageBubble';

export function SkeletonBubbles(): ReactElement {
	return (
		<Skeleton style={styles.container}>
			<SkeletonBlock width="55%" height={42} radius={BUBBLE_RADIUS} />
			<SkeletonBlock width="72%" height={66} radius={BUBBLE_RADIUS} />
			<SkeletonBlock width="32%" height={42} radius={BUBBLE_RADIUS} style={styles.own} />
			<SkeletonBlock width="62%" height={42} radius={BUBBLE_RADIUS} style={styles.own} />
			<SkeletonBlock width="48%" height={42} radius={BUBBLE_RADIUS} />
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, justifyContent: 'flex-end' },
	own: { alignSelf: 'flex-end' },
});
