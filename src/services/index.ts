import type { BillingService } from './billing';
import type { ClipboardService } from './clipboard';
import type { Database } from './database';
import type { HapticsService } from './haptics';
import type { Fetch, Upload } from './http';
import type { LocaleService } from './locale';
import type { LocationService } from './location';
import type { NetworkStatusService } from './networkStatus';
import type { NotificationService } from './notifications';
import type { PasskeyService } from './passkeys';
import type { PhotoService } from './photos';
import type { SharingService } from './sharing';
import type { OpenSocket } from './socket';
import type { SplashScreenService } from './splashScreen';
import type { TokenStorage } from './tokenStorage';
import type { UuidService } from './uuid';

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
	billing: BillingService;
	clipboard: ClipboardService;
	database: Database;
	fetch: Fetch;
	haptics: HapticsService;
	locale: LocaleService;
	location: LocationService;
	networkStatus: NetworkStatusService;
	notifications: NotificationService;
	openSocket: OpenSocket;
	passkeys: PasskeyService;
	photos: PhotoService;
	sharing: SharingService;
	splashScreen: SplashScreenService;
	tokenStorage: TokenStorage;
	upload: Upload;
	uuid: UuidService;
}
