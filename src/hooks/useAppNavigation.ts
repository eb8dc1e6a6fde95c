import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppParamList } from '../navigation/types';

export function useAppNavigation(): NativeStackNavigationProp<AppParamList> {
	return useNavigation();
}
