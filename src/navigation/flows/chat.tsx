import type { ThreadTarget } from '../../api/chatKeys';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { NewChatScreen } from '../../screens/chat/NewChatScreen';
import { ThreadScreen } from '../../screens/chat/ThreadScreen';
import { Stack } from '../Stack';

export type ChatParamList = {
	Chat: undefined;
	NewChat: undefined;
	Thread: ThreadTarget;
};

export const chatTabScreens = <Stack.Screen name="Chat" component={ChatScreen} />;

export const chatScreens = (
	<>
		<Stack.Screen name="NewChat" component={NewChatScreen} />
		<Stack.Screen
			name="Thread"
			component={ThreadScreen}
			// Navigating to another thread must not reuse the open screen and its draft.
			getId={({ params }) => ('threadId' in params ? params.threadId : params.friendId)}
		/>
	</>
);
