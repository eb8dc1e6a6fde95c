import {
	type BottomTabNavigationOptions,
	createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBadges } from '../api/account';
import { Badge } from '../components/Badge';
import { Icon, type IconName } from '../components/Icon';
import { typography, useAppTheme } from '../theme';
import { askTabScreens } from './flows/ask';
import { boardTabScreens } from './flows/board';
import { chatTabScreens } from './flows/chat';
import { inboxTabScreens } from './flows/inbox';
import { moderationTabScreens } from './flows/moderation';
import { voteTabScreens } from './flows/vote';
import { StackNavigator } from './StackNavigator';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

const tabDefinitions = {
	VoteTab: { labelKey: 'tabs.vote', icon: 'vote', screens: voteTabScreens },
	InboxTab: { labelKey: 'tabs.inbox', icon: 'email', screens: inboxTabScreens },
	AskTab: { labelKey: 'tabs.ask', icon: 'tooltip-question', screens: askTabScreens },
	BoardTab: { labelKey: 'tabs.board', icon: 'clipboard-text', screens: boardTabScreens },
	ChatTab: { labelKey: 'tabs.chat', icon: 'chat', screens: chatTabScreens },
	ModerationTab: {
		labelKey: 'tabs.moderation',
		icon: 'shield-check',
		screens: moderationTabScreens,
	},
} as const;

export function StudentTabs(): ReactElement {
	const { data: badges } = useBadges();

	return (
		<TabNavigator
			tabNames={['VoteTab', 'InboxTab', 'AskTab', 'BoardTab', 'ChatTab']}
			badgeCounts={{ InboxTab: badges?.unreadVoteCount, ChatTab: badges?.unreadMessageCount }}
		/>
	);
}

export function ModeratorTabs(): ReactElement {
	return <TabNavigator tabNames={['ModerationTab', 'BoardTab']} />;
}

interface TabNavigatorProps {
	tabNames: TabName[];
	badgeCounts?: Partial<Record<TabName, number>>;
}

function TabNavigator({ tabNames, badgeCounts }: TabNavigatorProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	// The tab bar already covers the bottom inset for the screens above it.
	const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

	function getTabOptions(tabName: TabName): BottomTabNavigationOptions {
		const { labelKey, icon } = tabDefinitions[tabName];
		const label = t(labelKey);
		const newCount = badgeCounts?.[tabName] ?? 0;
		return {
			title: label,
			tabBarAccessibilityLabel: newCount > 0 ? t('labelWithNewCount', { label, newCount }) : label,
			tabBarIcon: ({ focused }) =>
				renderTabIcon(focused ? icon : `${icon}-outline`, focused, newCount),
		};
	}

	return (
		<Tab.Navigator
			screenOptions={{
				headerShown: false,
				tabBarActiveTintColor: colors.accentText,
				tabBarInactiveTintColor: colors.supportingText,
				tabBarLabelPosition: 'below-icon',
				tabBarLabelStyle: typography.captionStrong,
				tabBarAllowFontScaling: false,
				tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
			}}
		>
			{tabNames.map((tabName) => (
				<Tab.Screen key={tabName} name={tabName} options={getTabOptions(tabName)}>
					{() => (
						<SafeAreaInsetsContext value={screenInsets}>
							<StackNavigator>{tabDefinitions[tabName].screens}</StackNavigator>
						</SafeAreaInsetsContext>
					)}
				</Tab.Screen>
			))}
		</Tab.Navigator>
	);
}

function renderTabIcon(icon: IconName, isFocused: boolean, badgeCount: number): ReactElement {
	return (
		<View aria-hidden>
			<Icon name={icon} size={26} color={isFocused ? 'accentText' : 'supportingText'} />
			<View style={styles.badgeAnchor}>
				<Badge count={badgeCount} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	tabBar: { paddingTop: 2, borderTopWidth: 1, elevation: 0 },
	// Wider than the icon, so that "99+" does not wrap.
	badgeAnchor: { position: 'absolute', top: -4, left: 2, width: 48, alignItems: 'center' },
});
