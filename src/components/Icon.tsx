import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { type ColorName, useAppTheme } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
	name: IconName;
	size?: number;
	color?: ColorName;
}

/** A decorative glyph: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
	const { colors } = useAppTheme();
	return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
