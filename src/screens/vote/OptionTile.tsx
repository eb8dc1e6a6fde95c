import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { PressableScale } from '../../components/PressableScale';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { radii, spacing, useAppTheme } from '../../theme';
import { measureCenter, type Point } from './measureCenter';
import type { PollLayout } from './pollLayouts';

interface OptionTileProps {
	friend: Schemas['PublicProfile'];
	layout: PollLayout;
	isSelected: boolean;
	isDimmed: boolean;
	disabled: boolean;
	onPress(tileCenter: Promise<Point>): void;
}

const SPINNER_DELAY_MS = 600;

export function OptionTile({
	friend,
	layout,
	isSelected,
	onPress,
	...pressableProps
}: OptionTileProps): ReactElement {
	const { colors } = useAppTheme();
	const tileRef = useRef<View>(null);
	const fillOpacity = useTransitionProgress(isSelected);
	const isSlow = useDebouncedValue(isSelected, SPINNER_DELAY_MS) && isSelected;

	return (
		<View ref={tileRef} collapsable={false} style={[styles.cell, { width: layout.minColumnWidth }]}>
			<PressableScale
				{...pressableProps}
				aria-label={friend.nickname}
				aria-busy={isSelected}
				onPress={() => onPress(measureCenter(tileRef))}
				style={[styles.tile, layout.optionStyle, { backgroundColor: colors.paper }]}
			>
				<Animated.View
					style={[StyleSheet.absoluteFill, { backgroundColor: colors.coin, opacity: fillOpacity }]}
				/>
				{isSlow ? (
					<ActivityIndicator
						aria-hidden
						color={colors.onCoin}
						style={{ width: layout.avatarSize, height: layout.avatarSize }}
					/>
				) : (
					<Avatar
						nickname={friend.nickname}
						avatarUrl={friend.avatarUrl}
						size={layout.avatarSize}
					/>
				)}
				<AppText
					variant={layout.nicknameVariant}
					color="paperText"
					align={layout.nicknameAlign}
					style={styles.nickname}
				>
					{friend.nickname}
				</AppText>
			</PressableScale>
		</View>
	);
}

const styles = StyleSheet.create({
	cell: { flexGrow: 1 },
	tile: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		paddingVertical: 6,
		paddingHorizontal: spacing.sm,
		borderRadius: radii.lg,
		overflow: 'hidden',
	},
	nickname: { flexShrink: 1, minWidth: 0, maxWidth: '100%', lineHeight: 20 },
});
