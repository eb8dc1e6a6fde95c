import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { DisclosureSheet } from './DisclosureSheet';

export function DisclosureLink(): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'disclosure' });
	const [isOpen, setIsOpen] = useState(false);
	const closeSheet = (): void => setIsOpen(false);

	return (
		<>
			<Button
				label={t('link')}
				icon="shield-check-outline"
				variant="text"
				size="small"
				maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
				onPress={() => setIsOpen(true)}
				style={styles.link}
			/>
			<DisclosureSheet
				isOpen={isOpen}
				onClose={closeSheet}
				action={{ label: t('acknowledge'), onPress: closeSheet }}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	link: { alignSelf: 'center', maxWidth: '100%', marginVertical: 6 },
});
