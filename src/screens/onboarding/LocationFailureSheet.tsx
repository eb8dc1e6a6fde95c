import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NoteIllustration } from '../../components/NoteIllustration';
import { Sheet } from '../../components/Sheet';
import { useActionAfterClose } from '../../hooks/useActionAfterClose';
import type { LocationFailure } from './useLocationCheck';

interface LocationFailureSheetProps {
	isOpen: boolean;
	failure: LocationFailure;
	onRetry(): void;
	onUsePhoto(): void;
	onClose(): void;
}

export function LocationFailureSheet({
	isOpen,
	failure,
	onRetry,
	onUsePhoto,
	onClose,
}: LocationFailureSheetProps): ReactElement {
	const { t } = useTranslation(['onboarding', 'common']);
	// A retry that fails at once would otherwise reopen the sheet while iOS is dismissing it.
	const { closeWithAction, runPendingAction } = useActionAfterClose(onClose);

	return (
		<Sheet
			isOpen={isOpen}
			title={t(`location.failures.${failure}.title`)}
			onClose={onClose}
			onClosed={runPendingAction}
			footer={
				<>
					{failure !== 'rateLimited' && (
						<Button label={t('common:retry')} onPress={() => closeWithAction(onRetry)} />
					)}
					<Button
						variant="secondary"
						label={t('idPhoto.title')}
						onPress={() => closeWithAction(onUsePhoto)}
					/>
				</>
			}
		>
			<NoteIllustration emoji="🧭" color="teal" />
			<AppText color="supportingText" align="center">
				{t(`location.failures.${failure}.message`)}
			</AppText>
		</Sheet>
	);
}
