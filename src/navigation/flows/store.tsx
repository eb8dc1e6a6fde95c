import { CoinHistoryScreen } from '../../screens/store/CoinHistoryScreen';
import { StoreScreen } from '../../screens/store/StoreScreen';
import { Stack } from '../Stack';

export type StoreParamList = {
	Store: undefined;
	CoinHistory: undefined;
};

export const storeScreens = (
	<>
		<Stack.Screen name="Store" component={StoreScreen} />
		<Stack.Screen name="CoinHistory" component={CoinHistoryScreen} />
	</>
);
