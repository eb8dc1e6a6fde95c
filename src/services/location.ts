export interface LocationFix {
	latitude: number;
	longitude: number;
	/** Radius of uncertainty. It is kilometers wide when only approximate location is allowed. */
	accuracyMeters: number;
	/** Whether a mock location provider supplied the fix. Only Android reports this. */
	isMocked: boolean;
}

export type LocationResult =
	| { status: 'located'; fix: LocationFix }
	/** The permission was refused; see `PermissionStatus`. */
	| { status: 'denied' | 'blocked' }
	/** Location services are off, or no fix arrived before the timeout. */
	| { status: 'unavailable' };

export interface LocationService {
	/** Requests the permission if necessary, then reads one fresh fix. */
	getCurrentLocation(): Promise<LocationResult>;
	openSettings(): Promise<void>;
}
