import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const sharedStyles = StyleSheet.create({
	card: { gap: spacing.md },
	details: { gap: 6 },
	wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
	button: { flexGrow: 1 },
});
