import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AskParamList } from './flows/ask';
import type { AuthParamList } from './flows/auth';
import type { BoardParamList } from './flows/board';
import type { ChatParamList } from './flows/chat';
import type { FriendsParamList } from './flows/friends';
import type { InboxParamList } from './flows/inbox';
import type { InterestsParamList } from './flows/interests';
import type { ModerationParamList } from './flows/moderation';
import type { NotificationsParamList } from './flows/notifications';
import type { OnboardingParamList } from './flows/onboarding';
import type { SafetyParamList } from './flows/safety';
import type { SettingsParamList } from './flows/settings';
import type { ShareParamList } from './flows/share';
import type { StoreParamList } from './flows/store';
import type { VoteParamList } from './flows/vote';

export type TabParamList = {
	VoteTab: NavigatorScreenParams<VoteParamList> | undefined;
	InboxTab: NavigatorScreenParams<InboxParamList> | undefined;
	AskTab: NavigatorScreenParams<AskParamList> | undefined;
	BoardTab: NavigatorScreenParams<BoardParamList> | undefined;
	ChatTab: NavigatorScreenParams<ChatParamList> | undefined;
	ModerationTab: NavigatorScreenParams<ModerationParamList> | undefined;
};

type SharedParamList = {
	AccountLoading: undefined;
	Home: NavigatorScreenParams<TabParamList> | undefined;
	PhotoViewer: { photoUrls: string[]; initialIndex?: number };
};

export type AppParamList = SharedParamList &
	AskParamList &
	AuthParamList &
	BoardParamList &
	ChatParamList &
	FriendsParamList &
	InboxParamList &
	InterestsParamList &
	ModerationParamList &
	NotificationsParamList &
	OnboardingParamList &
	SafetyParamList &
	SettingsParamList &
	ShareParamList &
	StoreParamList &
	VoteParamList;

export type ScreenProps<RouteName extends keyof AppParamList> = NativeStackScreenProps<
	AppParamList,
	RouteName
>;
