import type { ReactElement } from 'react';
import { useMe } from '../api/account';
import { NotificationPresenter } from '../screens/notifications/NotificationPresenter';
import { PhotoViewerScreen } from '../screens/photo-viewer/PhotoViewerScreen';
import { ReceiptForwarder } from '../screens/store/ReceiptForwarder';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import { getAccountStage } from './accountStage';
import { askScreens } from './flows/ask';
import { authScreens } from './flows/auth';
import { boardScreens } from './flows/board';
import { chatScreens } from './flows/chat';
import { friendsScreens } from './flows/friends';
import { inboxScreens } from './flows/inbox';
import { interestsScreens } from './flows/interests';
import { notificationsScreens } from './flows/notifications';
import { renderOnboardingScreens } from './flows/onboarding';
import { safetyScreens } from './flows/safety';
import { settingsScreens } from './flows/settings';
import { shareScreens } from './flows/share';
import { storeScreens } from './flows/store';
import { ModeratorTabs, StudentTabs } from './HomeTabs';
import { Stack } from './Stack';
import { StackNavigator } from './StackNavigator';
import { useDeepLinks } from './useDeepLinks';
import { usePasskeyOffer } from './usePasskeyOffer';

/** Registers only the screens that the account may open; the first one is where it starts. */
export function RootNavigator(): ReactElement {
	const { data: user } = useMe();
	const stage = getAccountStage(useAppSelector(selectIsSignedIn), user);
	// A new key resets the stack, including screens that several stages share, such as Settings.
	const navigationKey = stage === 'onboarding' ? user?.status : stage;
	useDeepLinks(stage === 'student');
	usePasskeyOffer(user);

	return (
		<>
			{stage !== 'signedOut' && user?.role === 'student' && (
				<>
					<ReceiptForwarder accountId={user.id} />
					<NotificationPresenter user={user} />
				</>
			)}
			<StackNavigator>
				<Stack.Group navigationKey={navigationKey}>
					{stage === 'signedOut' && authScreens}
					{stage === 'loading' && (
						<Stack.Screen
							name="AccountLoading"
							component={AccountLoadingScreen}
							options={{ animation: 'fade' }}
						/>
					)}
					{stage === 'onboarding' && user && renderOnboardingScreens(user)}
					{stage === 'student' && (
						<>
							<Stack.Screen name="Home" component={StudentTabs} options={{ animation: 'fade' }} />
							{inboxScreens}
							{askScreens}
							{shareScreens}
							{boardScreens}
							{chatScreens}
							{friendsScreens}
							{notificationsScreens}
							{storeScreens}
							{interestsScreens}
						</>
					)}
					{stage === 'moderator' && (
						<>
							<Stack.Screen name="Home" component={ModeratorTabs} options={{ animation: 'fade' }} />
							{boardScreens}
						</>
					)}
					{stage !== 'signedOut' && stage !== 'loading' && (
						<>
							{settingsScreens}
							{safetyScreens}
							<Stack.Screen
								name="PhotoViewer"
								component={PhotoViewerScreen}
								options={{ animation: 'fade', gestureEnabled: false }}
							/>
						</>
					)}
				</Stack.Group>
			</StackNavigator>
		</>
	);
}
