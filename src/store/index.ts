import {
	combineSlices,
	configureStore,
	type Store,
	type ThunkAction,
	type ThunkDispatch,
	type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClients } from '../api/ApiContext';
import type { Services } from '../services';
import { outboxSlice } from './outboxSlice';
import { sessionSlice } from './sessionSlice';

/** The third argument of every thunk. */
export interface ThunkDependencies extends ApiClients {
	services: Services;
	queryClient: QueryClient;
}

const rootReducer = combineSlices(outboxSlice, sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
	Result,
	RootState,
	ThunkDependencies,
	UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

// The development checks stay on, without their timing warning: it fires whenever the machine is busy.
const STATE_CHECK_OPTIONS = { warnAfter: Infinity };

export function createAppStore(dependencies: ThunkDependencies): AppStore {
	return configureStore({
		reducer: rootReducer,
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument: dependencies },
				immutableCheck: STATE_CHECK_OPTIONS,
				serializableCheck: STATE_CHECK_OPTIONS,
			}),
	});
}
