export type StoreParamList = {
	Store: undefined;
	CoinHistory: undefined;
};

export const storeScreens = <></>;
