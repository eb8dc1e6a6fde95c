import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
	isSignedIn: boolean;
	/** Names of the one-time steps that the account has completed on this device. */
	accountFlags: string[];
}

const initialState: SessionState = { isSignedIn: false, accountFlags: [] };

export const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {
		signedIn: (_state, action: PayloadAction<{ accountFlags: string[] }>) => ({
			isSignedIn: true,
			accountFlags: action.payload.accountFlags,
		}),
		signedOut: () => initialState,
		accountFlagSet(state, action: PayloadAction<string>) {
			state.accountFlags.push(action.payload);
		},
	},
	selectors: {
		selectIsSignedIn: (state) => state.isSignedIn,
		selectHasAccountFlag: (state, name: string) => state.accountFlags.includes(name),
	},
});

export const { signedIn, signedOut, accountFlagSet } = sessionSlice.actions;
export const { selectIsSignedIn, selectHasAccountFlag } = sessionSlice.selectors;
