/** `denied` can be requested again. `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
