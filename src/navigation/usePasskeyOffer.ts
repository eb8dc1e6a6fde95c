import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { isOnboardedStudent, type Me } from '../api/account';
import { useServices } from '../providers/ServicesProvider';

/** Opens the passkey offer when `user` completes Profile Setup for the first time. */
export function usePasskeyOffer(user: Me | undefined): void {
	const { passkeys } = useServices();
	const navigation = useNavigation();
	const previousUserRef = useRef(user);

	useEffect(() => {
		// A change of school can clear the nickname, but the gender stays once it is set.
		const hadNoProfile = previousUserRef.current?.gender === null;
		previousUserRef.current = user;
		if (hadNoProfile && user && isOnboardedStudent(user) && passkeys.isSupported()) {
			navigation.dispatch(StackActions.push('PasskeyOffer'));
		}
	}, [navigation, passkeys, user]);
}
