import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, ConnectionError } from '../api/errors';

/** Returns a function that describes any error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
	const { t } = useTranslation('errors');
	return useCallback(
		(error) => {
			if (error instanceof ConnectionError) {
				return t(`connection.${error.reason}`);
			}
			if (error instanceof ApiError && error.code) {
				// A newer server can send a code that this release has no translation for.
				return t(`codes.${error.code}`, { defaultValue: t('unknown') });
			}
			return t('unknown');
		},
		[t],
	);
}
