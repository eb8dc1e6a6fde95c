import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasAccountFlag } from '../store/sessionSlice';
import { setAccountFlag } from '../store/sessionThunks';

/** A stored marker for a one-time step, such as an introduction. Sign-out clears it. */
export function useAccountFlag(name: string): [isSet: boolean, setFlag: () => void] {
	const dispatch = useAppDispatch();
	const isSet = useAppSelector((state) => selectHasAccountFlag(state, name));
	const setFlag = useCallback(() => {
		void dispatch(setAccountFlag(name));
	}, [dispatch, name]);
	return [isSet, setFlag];
}
