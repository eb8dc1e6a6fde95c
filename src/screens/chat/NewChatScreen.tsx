import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriends } from '../../api/friends';
import { TEXT_LIMITS } from '../../api/textLimits';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListControls } from '../../components/ListControls';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
	const { t } = useTranslation('chat', { keyPrefix: 'newChat' });
	const [inputText, setInputText] = useState('');
	const searchText = useDebouncedValue(inputText.trim());
	const friends = useFriends(searchText);

	return (
		<Screen title={t('title')}>
			<ListControls>
				<SearchField
					label={t('search')}
					value={inputText}
					maxLength={TEXT_LIMITS.searchQuery.max}
					onChangeText={setInputText}
				/>
			</ListControls>
			<PagedList
				query={friends}
				layout="grouped"
				renderItem={(friend) => (
					<PersonRow
						person={friend}
						aria-label={friend.nickname}
						trailing={<Icon name="chat-outline" size={22} color="accentText" />}
						onPress={() => navigation.replace('Thread', { friendId: friend.id })}
					/>
				)}
				getItemKey={(friend) => friend.id}
				skeleton={<SkeletonRows />}
				empty={
					<EmptyState
						emoji={searchText ? '🔍' : '🤝'}
						color="teal"
						title={t(searchText ? 'noMatchTitle' : 'noFriendsTitle')}
						message={t(searchText ? 'noMatchMessage' : 'noFriendsMessage')}
						action={{
							label: t('addFriends'),
							icon: 'account-plus-outline',
							onPress: () => navigation.navigate('Friends', { section: 'discover' }),
						}}
					/>
				}
			/>
		</Screen>
	);
}
