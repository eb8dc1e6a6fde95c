import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
	isSignedIn: boolean;
	/** Whether the server, and not the user, ended the previous session. */
	hasExpired: boolean;
	/** Names of the one-time steps that the account has completed on this device. */
	accountFlags: string[];
}

const initialState: SessionState = { isSignedIn: false, hasExpired: false, accountFlags: [] };

export const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {
		signedIn: (_state, action: PayloadAction<{ accountFlags: string[] }>) => ({
			isSignedIn: true,
			hasExpired: false,
			accountFlags: action.payload.accountFlags,
		}),
		signedOut: () => initialState,
		sessionExpired: () => ({ ...initialState, hasExpired: true }),
		accountFlagSet(state, action: PayloadAction<string>) {
			state.accountFlags.push(action.payload);
		},
	},
	selectors: {
		selectIsSignedIn: (state) => state.isSignedIn,
		selectHasSessionExpired: (state) => state.hasExpired,
		selectHasAccountFlag: (state, name: string) => state.accountFlags.includes(name),
	},
});

export const { signedIn, signedOut, sessionExpired, accountFlagSet } = sessionSlice.actions;
export const { selectIsSignedIn, selectHasSessionExpired, selectHasAccountFlag } =
	sessionSlice.selectors;
