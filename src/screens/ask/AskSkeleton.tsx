import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii } from '../../theme';

/** An Ask's gradient card above `cardCount` outlined cards. */
export function AskSkeleton({ cardCount }: { cardCount: number }): ReactElement {
	return (
		<Skeleton>
			<SkeletonBlock height={160} radius={radii.xl} />
			{Array.from({ length: cardCount }, (_, index) => (
				<SkeletonBlock key={index} height={150} radius={radii.md} />
			))}
		</Skeleton>
	);
}
