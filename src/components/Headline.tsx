import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface HeadlineProps {
	title: string;
	message?: string;
	titleVariant?: 'title' | 'heading';
}

/** A centered title with a supporting sentence. */
export function Headline({ title, message, titleVariant = 'title' }: HeadlineProps): ReactElement {
	return (
		<View style={styles.headline}>
			<AppText role="heading" variant={titleVariant} align="center">
				{title}
			</AppText>
			{!!message && (
				<AppText color="supportingText" align="center">
					{message}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	headline: { alignSelf: 'stretch', gap: 6, paddingBottom: 8 },
});
