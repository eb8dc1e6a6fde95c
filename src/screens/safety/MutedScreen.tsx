import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import { MutedSenderList } from './MutedSenderList';
import { MutedWordList } from './MutedWordList';

export function MutedScreen(): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'muted' });
	const [section, setSection] = useState<'words' | 'senders'>('words');

	return (
		<Screen title={t('title')}>
			<View style={styles.sections}>
				<SegmentedControl
					options={[
						{ value: 'words', label: t('words.title') },
						{ value: 'senders', label: t('senders.title') },
					]}
					value={section}
					onChange={setSection}
				/>
			</View>
			{section === 'words' ? <MutedWordList /> : <MutedSenderList />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	sections: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
