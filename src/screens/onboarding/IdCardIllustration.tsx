import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme';

/** A student ID inside the corners of a viewfinder. */
export function IdCardIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View aria-hidden>
			<Svg width="100%" height={132} viewBox="0 0 200 132">
				<Path
					d="M2 26V14A12 12 0 0 1 14 2h12M174 2h12a12 12 0 0 1 12 12v12M198 106v12a12 12 0 0 1-12 12h-12M26 130H14a12 12 0 0 1-12-12v-12"
					fill="none"
					stroke={colors.accentText}
					strokeWidth={3}
					strokeLinecap="round"
				/>
				<Rect x={18} y={16} width={164} height={100} rx={12} fill={colors.primary} />
				<Rect x={32} y={36} width={50} height={60} rx={8} fill={colors.paper} />
				<Circle cx={57} cy={59} r={10} fill={colors.coin} />
				<Path d="M40 96v-5a17 17 0 0 1 34 0v5z" fill={colors.coin} />
				<Rect x={94} y={44} width={72} height={10} rx={5} fill={colors.paper} />
				<Rect x={94} y={64} width={56} height={8} rx={4} fill={colors.lightOverlay} />
				<Rect x={94} y={80} width={40} height={8} rx={4} fill={colors.lightOverlay} />
			</Svg>
		</View>
	);
}
