import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardColorPicker } from '../../components/CardColorPicker';
import { Screen } from '../../components/Screen';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../providers/ServicesProvider';
import { spacing } from '../../theme';
import { ShareImage } from './ShareImage';
import { ShareImagePreview } from './ShareImagePreview';

export function ShareCardScreen({ route, navigation }: ScreenProps<'ShareCard'>): ReactElement {
	const { t } = useTranslation('share');
	const { sharing } = useServices();
	const { showToast } = useToast();
	const imageRef = useRef<View>(null);
	const content = route.params;

	async function shareImage(): Promise<void> {
		const message =
			content.kind === 'ask' ? t('ask.message', { url: content.shareUrl }) : undefined;
		try {
			await sharing.shareImage({ uri: await sharing.captureView(imageRef), message });
		} catch {
			showToast(t('shareError'), 'error');
		}
	}

	return (
		<Screen
			title={t(`${content.kind}.title`)}
			backButton="close"
			headerActions={content.kind === 'ask' && <CopyLinkButton url={content.shareUrl} />}
			footer={<Button label={t('shareImage')} icon="share-variant-outline" onPress={shareImage} />}
		>
			<View style={styles.body}>
				<ShareImagePreview>
					<ShareImage ref={imageRef} content={content} />
				</ShareImagePreview>
				<CardColorPicker
					value={content.color}
					onChange={(color) => navigation.setParams({ color })}
				/>
			</View>
		</Screen>
	);
}

/** Story apps drop the text that accompanies an image, so the link is pasted there by hand. */
function CopyLinkButton({ url }: { url: string }): ReactElement {
	const { t } = useTranslation('share');
	const { clipboard } = useServices();
	const { showToast, showErrorToast } = useToast();

	return (
		<Button
			label={t('copyLink')}
			icon="link-variant"
			variant="text"
			size="small"
			onPress={() => clipboard.copyText(url).then(() => showToast(t('linkCopied')), showErrorToast)}
		/>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1, gap: spacing.md, padding: spacing.md },
});
