import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { gradients, useAppTheme } from '../theme';

interface HallnoteMarkProps {
	size?: number;
}

const NOTE_PATH = 'M8 0h16a8 8 0 0 1 8 8v13L21 32H8a8 8 0 0 1-8-8V8a8 8 0 0 1 8-8z';
const FOLD_PATH = 'M32 21L21 32v-7a4 4 0 0 1 4-4z';
const HEART_PATH =
	'M15 22c-5-3.6-8-6.5-8-10a4.4 4.4 0 0 1 8-2.5A4.4 4.4 0 0 1 23 12c0 3.5-3 6.4-8 10z';

/** The brand mark. The note is white, so it belongs on a colored surface. */
export function HallnoteMark({ size = 32 }: HallnoteMarkProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 32 32">
				<Path d={NOTE_PATH} fill={colors.paper} />
				<Path d={FOLD_PATH} fill={colors.coin} />
				<Path d={HEART_PATH} fill={gradients.rose[0]} />
			</Svg>
		</View>
	);
}
