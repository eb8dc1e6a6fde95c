import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schoolmate, useFriends } from '../../api/friends';
import { TEXT_LIMITS } from '../../api/textLimits';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListControls } from '../../components/ListControls';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SelectionIndicator } from '../../components/SelectionIndicator';
import { SkeletonRows } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useHardwareBack } from '../../hooks/useHardwareBack';

interface FriendPickerProps {
	selectedFriends: Schoolmate[];
	onToggleFriend(friend: Schoolmate): void;
	onClose(): void;
}

/** Replaces the form within its route, so that the draft stays in one component. */
export function FriendPicker({
	selectedFriends,
	onToggleFriend,
	onClose,
}: FriendPickerProps): ReactElement {
	const { t } = useTranslation(['ask', 'common']);
	const navigation = useAppNavigation();
	const [searchText, setSearchText] = useState('');
	const debouncedSearchText = useDebouncedValue(searchText.trim());
	const friends = useFriends(debouncedSearchText);
	const selectedIds = new Set(selectedFriends.map(({ id }) => id));
	useHardwareBack(onClose);

	function openFriendSearch(): void {
		onClose();
		navigation.navigate('Friends', { section: 'discover' });
	}

	const doneLabel =
		selectedIds.size === 0 ? t('common:done') : t('picker.done', { count: selectedIds.size });
	const emptyState =
		debouncedSearchText === '' ? (
			<EmptyState
				emoji="👋"
				title={t('picker.noFriendsTitle')}
				message={t('picker.noFriendsMessage')}
				action={{ label: t('picker.addFriends'), onPress: openFriendSearch }}
			/>
		) : (
			<EmptyState
				emoji="🔍"
				title={t('picker.noMatchTitle')}
				message={t('picker.noMatchMessage')}
			/>
		);

	return (
		<Screen
			title={t('picker.title')}
			onBack={onClose}
			footer={<Button label={doneLabel} onPress={onClose} />}
		>
			<ListControls>
				<SearchField
					label={t('picker.search')}
					value={searchText}
					maxLength={TEXT_LIMITS.searchQuery.max}
					onChangeText={setSearchText}
				/>
			</ListControls>
			<PagedList
				query={friends}
				layout="grouped"
				getItemKey={({ id }) => id}
				renderItem={(friend) => (
					<PersonRow
						person={friend}
						role="checkbox"
						aria-label={friend.nickname}
						aria-checked={selectedIds.has(friend.id)}
						trailing={<SelectionIndicator isSelected={selectedIds.has(friend.id)} />}
						onPress={() => onToggleFriend(friend)}
					/>
				)}
				skeleton={<SkeletonRows />}
				empty={emptyState}
			/>
		</Screen>
	);
}
