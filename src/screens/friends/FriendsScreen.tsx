import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadges } from '../../api/account';
import type { Schoolmate } from '../../api/friends';
import { TEXT_LIMITS } from '../../api/textLimits';
import type { SheetAction } from '../../components/ActionSheet';
import { ListControls } from '../../components/ListControls';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useShareInvite } from '../../hooks/useShareInvite';
import type { FriendsSection } from '../../navigation/flows/friends';
import type { ScreenProps } from '../../navigation/types';
import { DiscoverSection } from './DiscoverSection';
import { FriendList } from './FriendList';
import { RequestList } from './RequestList';
import { SearchResults } from './SearchResults';
import { StudentActionSheet } from './StudentActionSheet';

export function FriendsScreen({ route, navigation }: ScreenProps<'Friends'>): ReactElement {
	const { t } = useTranslation(['friends', 'safety']);
	const shareInvite = useShareInvite();
	const requestCount = useBadges().data?.friendRequestCount ?? 0;
	// Fixed on mount, so that answering the last request does not switch the section.
	const [defaultSection] = useState<FriendsSection>(requestCount > 0 ? 'requests' : 'friends');
	const section = route.params?.section ?? defaultSection;
	const [searchText, setSearchText] = useState('');
	const isSearching = searchText.trim() !== '';
	// The student stays set while the sheet closes, since its action runs after that.
	const [sheet, setSheet] = useState<{ student: Schoolmate; isOpen: boolean }>();

	const menuActions: SheetAction[] = [
		{ label: t('inviteCard.action'), icon: 'share-variant-outline', onPress: shareInvite },
		{
			label: t('safety:blocked.title'),
			icon: 'account-cancel-outline',
			onPress: () => navigation.navigate('BlockedUsers'),
		},
	];

	function openSheet(student: Schoolmate): void {
		setSheet({ student, isOpen: true });
	}

	function showSection(value: FriendsSection): void {
		navigation.setParams({ section: value });
	}

	function renderSection(): ReactElement {
		switch (section) {
			case 'friends':
				return <FriendList onSelect={openSheet} onFindFriends={() => showSection('discover')} />;
			case 'requests':
				return <RequestList onSelect={openSheet} />;
			case 'discover':
				return <DiscoverSection onSelect={openSheet} />;
		}
	}

	return (
		<Screen title={t('title')} headerActions={<OverflowMenu actions={menuActions} />}>
			<ListControls>
				<SearchField
					label={t('search.label')}
					value={searchText}
					maxLength={TEXT_LIMITS.searchQuery.max}
					onChangeText={setSearchText}
				/>
				{!isSearching && (
					<SegmentedControl
						options={[
							{ value: 'friends', label: t('sections.friends') },
							{ value: 'requests', label: t('sections.requests'), badgeCount: requestCount },
							{ value: 'discover', label: t('sections.discover') },
						]}
						value={section}
						onChange={showSection}
					/>
				)}
			</ListControls>
			{isSearching ? (
				<SearchResults searchText={searchText.trim()} onSelect={openSheet} />
			) : (
				renderSection()
			)}
			{sheet && (
				<StudentActionSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
			)}
		</Screen>
	);
}
