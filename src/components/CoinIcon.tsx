import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../theme';

interface CoinIconProps {
	size?: number;
}

const STAR_PATH = 'M12 7l1.5 3.3 3.6.4-2.7 2.4.75 3.55L12 14.85l-3.15 1.8.75-3.55-2.7-2.4 3.6-.4z';

export function CoinIcon({ size = 22 }: CoinIconProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 24 24">
				<Circle cx={12} cy={12} r={11} fill={colors.coin} stroke="#E8A100" strokeWidth={2} />
				<Path d={STAR_PATH} fill="#B36B00" stroke="#B36B00" strokeLinejoin="round" />
			</Svg>
		</View>
	);
}
