import type { PermissionStatus as NativePermissionStatus } from 'react-native-permissions';

import type { PermissionStatus } from '../permission';

const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
	granted: 'granted',
	limited: 'granted',
	denied: 'denied',
	blocked: 'blocked',
	unavailable: 'blocked',
};

export function convertPermissionStatus(status: NativePermissionStatus): PermissionStatus {
	return PERMISSION_STATUSES[status];
}
