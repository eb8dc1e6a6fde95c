import { type NavigationAction, StackActions, useRoute } from '@react-navigation/native';
import type { AppParamList } from '../navigation/types';
import { useAppNavigation } from './useAppNavigation';

interface ScreenExit {
	closeScreen(): void;
	replaceScreen<Name extends keyof AppParamList>(name: Name, params: AppParamList[Name]): void;
}

/**
 * Removes the calling screen after a request. `goBack` and `replace` act on the top of the stack,
 * which is another screen if the student closed this one or opened a notification meanwhile.
 */
export function useScreenExit(): ScreenExit {
	const navigation = useAppNavigation();
	const route = useRoute();

	function dispatchToOwnRoute(action: NavigationAction): void {
		const stack = navigation.getState();
		if (stack.routes.some(({ key }) => key === route.key)) {
			navigation.dispatch({ ...action, source: route.key, target: stack.key });
		}
	}

	return {
		closeScreen: () => dispatchToOwnRoute(StackActions.pop()),
		replaceScreen: (name, params) => dispatchToOwnRoute(StackActions.replace(name, params)),
	};
}
