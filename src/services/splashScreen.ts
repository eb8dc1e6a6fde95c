export interface SplashScreenService {
	hideSplashScreen(): Promise<void>;
}
