import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useConfig } from '../providers/ServicesProvider';
import { type DeepLink, parseDeepLink } from './deepLinks';

/**
 * Opens shared links. The navigator's own `linking` option drops a link whose route does not exist
 * yet; this keeps it through sign-in and onboarding, until `canOpenLinks` is true.
 */
export function useDeepLinks(canOpenLinks: boolean): void {
	const { linkPrefixes } = useConfig();
	const navigation = useNavigation();
	const [pendingLink, setPendingLink] = useState<DeepLink>();

	useEffect(() => {
		function receiveUrl(url: string | null): void {
			const link = url && parseDeepLink(url, linkPrefixes);
			if (link) {
				setPendingLink(link);
			}
		}

		Linking.getInitialURL().then(receiveUrl);
		const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
		return () => subscription.remove();
	}, [linkPrefixes]);

	useEffect(() => {
		if (canOpenLinks && pendingLink) {
			// `navigate` would reuse an open screen of that name, along with the draft written in it.
			navigation.dispatch(StackActions.push(pendingLink.name, pendingLink.params));
			setPendingLink(undefined);
		}
	}, [canOpenLinks, navigation, pendingLink]);
}
