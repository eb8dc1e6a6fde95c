import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme } from '../theme';
import { useIsOnline } from './useIsOnline';
import { usePendingAction } from './usePendingAction';

/** A pull-to-refresh control that spins for a pull, and not for background refetches. */
export function useRefreshControl(
	onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
	const { colors } = useAppTheme();
	const isOnline = useIsOnline();
	const { isPending, runAction } = usePendingAction(onRefresh);

	return (
		onRefresh && (
			<RefreshControl
				// Offline, a refetch stays pending until the connection returns.
				refreshing={isPending && isOnline}
				onRefresh={runAction}
				tintColor={colors.supportingText}
				colors={[colors.accentText]}
				progressBackgroundColor={colors.card}
			/>
		)
	);
}
