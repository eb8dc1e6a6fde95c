import type { PostCategory } from '../../api/posts';
import { BoardScreen } from '../../screens/board/BoardScreen';
import { BoardSearchScreen } from '../../screens/board/BoardSearchScreen';
import { ComposePostScreen } from '../../screens/board/ComposePostScreen';
import { PostScreen } from '../../screens/board/PostScreen';
import { getModalOptions, Stack } from '../Stack';

export type BoardParamList = {
	Board: undefined;
	BoardSearch: undefined;
	Post: { postId: string };
	/** With `postId`, edits that post; `category` is the initial category of a new one. */
	ComposePost: { postId?: string; category?: PostCategory } | undefined;
};

export const boardTabScreens = <Stack.Screen name="Board" component={BoardScreen} />;

export const boardScreens = (
	<>
		<Stack.Screen name="BoardSearch" component={BoardSearchScreen} />
		<Stack.Screen name="Post" component={PostScreen} getId={({ params }) => params.postId} />
		<Stack.Screen name="ComposePost" component={ComposePostScreen} options={getModalOptions} />
	</>
);
