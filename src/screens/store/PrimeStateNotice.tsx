import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { Button } from '../../components/Button';
import { FadeIn } from '../../components/FadeIn';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import type { PrimeSubscription } from './usePrimeSubscription';

const appearances = {
	active: { tone: 'success' },
	pending: { tone: 'warning', icon: 'clock-outline' },
	failed: { tone: 'error' },
	refused: { tone: 'error' },
	unreachable: { tone: 'error' },
	lapsed: { tone: 'neutral', icon: 'calendar-remove-outline' },
	unavailable: { tone: 'neutral', icon: 'store-off-outline' },
} as const;

export function PrimeStateNotice({
	subscription,
}: {
	subscription: PrimeSubscription;
}): ReactElement | null {
	const { t } = useTranslation(['store', 'common']);
	const { formatDate } = useFormatters();
	const { primeUntil, supportEmail } = useCurrentUser();
	const { state, refreshStatus } = subscription;

	if (state === 'loading' || state === 'inactive') {
		return null;
	}
	return (
		<>
			<FadeIn key={state}>
				<Notice
					{...appearances[state]}
					isOnGradient
					title={t(`states.${state}.title`, { date: primeUntil && formatDate(primeUntil) })}
					message={t(`states.${state}.message`, { supportEmail })}
				/>
			</FadeIn>
			{(state === 'refused' || state === 'unreachable') && (
				<Button variant="paper" label={t('common:retry')} onPress={refreshStatus} />
			)}
		</>
	);
}
