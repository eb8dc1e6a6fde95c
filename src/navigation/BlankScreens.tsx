import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { TabScreen } from '../components/TabScreen';

export function BlankScreen(): ReactElement {
	return <Screen title={useRoute().name} backButton="none" />;
}

export function BlankTabScreen(): ReactElement {
	return <TabScreen title={useRoute().name} />;
}
