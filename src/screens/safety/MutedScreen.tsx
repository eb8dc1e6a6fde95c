import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListControls } from '../../components/ListControls';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MutedSenderList } from './MutedSenderList';
import { MutedWordList } from './MutedWordList';

export function MutedScreen(): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'muted' });
	const [section, setSection] = useState<'words' | 'senders'>('words');

	return (
		<Screen title={t('title')}>
			<ListControls>
				<SegmentedControl
					options={[
						{ value: 'words', label: t('words.title') },
						{ value: 'senders', label: t('senders.title') },
					]}
					value={section}
					onChange={setSection}
				/>
			</ListControls>
			{section === 'words' ? <MutedWordList /> : <MutedSenderList />}
		</Screen>
	);
}
