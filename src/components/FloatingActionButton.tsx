import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';

export type FloatingActionButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

/** Bottom padding that lets the end of a list scroll clear of the button. */
export const FLOATING_ACTION_CLEARANCE = 84;

export function FloatingActionButton(props: FloatingActionButtonProps): ReactElement {
	return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
	button: {
		position: 'absolute',
		right: spacing.lg,
		bottom: spacing.lg,
		boxShadow: FLOATING_SHADOW,
	},
});
