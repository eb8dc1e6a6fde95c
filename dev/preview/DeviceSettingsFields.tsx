import type { ReactElement } from 'react';
import { deviceState, updateDeviceSettings } from '../stand-ins/browser/deviceState';
import { SelectField } from './SelectField';
import { useStoredValue } from './useStoredValue';

const networkLabels = { online: 'Online', offline: 'Offline' };
const locationLabels = {
	atSchool: 'At Hanbit High',
	far: 'Far away',
	inaccurate: 'Inaccurate',
	mocked: 'Mocked',
	unavailable: 'No signal',
	denied: 'Denied',
	blocked: 'Blocked',
};
const purchaseLabels = {
	active: 'Confirmed',
	pending: 'Pending',
	failed: 'Failed',
	cancelled: 'Cancelled',
	unavailable: 'Unavailable',
	unreachable: 'Store unreachable',
	unresponsive: 'No response',
};
const notificationLabels = { denied: 'Not asked yet', granted: 'Allowed', blocked: 'Blocked' };

export function DeviceSettingsFields(): ReactElement {
	const settings = useStoredValue(deviceState.settings);

	return (
		<>
			<SelectField
				label="Network"
				options={networkLabels}
				value={settings.isOnline ? 'online' : 'offline'}
				onChange={(network) => updateDeviceSettings({ isOnline: network === 'online' })}
			/>
			<SelectField
				label="Location"
				options={locationLabels}
				value={settings.location}
				onChange={(location) => updateDeviceSettings({ location })}
			/>
			<SelectField
				label="Purchase result"
				options={purchaseLabels}
				value={settings.purchaseResult}
				onChange={(purchaseResult) => updateDeviceSettings({ purchaseResult })}
			/>
			<SelectField
				label="Notifications"
				options={notificationLabels}
				value={settings.notificationPermission}
				onChange={(notificationPermission) => updateDeviceSettings({ notificationPermission })}
			/>
		</>
	);
}
