import type { Schemas } from '../../api/types';
import type { IconName } from '../../components/Icon';

export const genderIcons: Record<Schemas['Gender'], IconName> = {
	f: 'gender-female',
	m: 'gender-male',
	x: 'account-outline',
};
