import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { useStartSchoolChange } from '../../api/schoolChange';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import { NoteIllustration } from '../../components/NoteIllustration';
import { Row } from '../../components/Row';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsSuspended } from '../../hooks/useIsSuspended';

const CONSEQUENCES = [
	{ key: 'verification', icon: 'map-marker-check-outline', tone: 'warning' },
	{ key: 'friends', icon: 'account-multiple-remove-outline', tone: 'warning' },
	{ key: 'kept', icon: 'check-circle-outline', tone: 'success' },
] as const;

export function ChangeSchoolScreen(): ReactElement {
	const { t } = useTranslation(['settings', 'common']);
	const isSuspended = useIsSuspended();
	const confirm = useConfirm();
	const getErrorMessage = useErrorMessage();
	const { mutate: startSchoolChange, isPending, error } = useStartSchoolChange();

	async function confirmSchoolChange(): Promise<void> {
		const isConfirmed = await confirm({
			icon: 'school-outline',
			title: t('changeSchool.dialog.title'),
			message: t('changeSchool.dialog.message'),
			confirmLabel: t('changeSchool.dialog.confirm'),
			isDestructive: true,
		});
		if (isConfirmed) {
			startSchoolChange();
		}
	}

	function getRefusalMessage(): string | undefined {
		if (isSuspended) {
			return t('changeSchool.suspended');
		}
		if (hasErrorCode(error, 'rate_limited')) {
			return t('changeSchool.rateLimited');
		}
		return error ? getErrorMessage(error) : undefined;
	}

	return (
		<FormScreen
			title={t('changeSchool.title')}
			offlineMessage={t('offline')}
			footer={
				<>
					<FieldError message={getRefusalMessage()} />
					<Button
						label={t('common:continue')}
						disabled={isSuspended}
						isLoading={isPending}
						onPress={() => {
							void confirmSchoolChange();
						}}
					/>
				</>
			}
		>
			<NoteIllustration emoji="🏫" color="blue" />
			<FieldGroup title={t('whatHappens')} footnote={t('changeSchool.footnote')}>
				{CONSEQUENCES.map(({ key, icon, tone }) => (
					<Row
						key={key}
						icon={icon}
						tone={tone}
						title={t(`changeSchool.${key}.title`)}
						subtitle={t(`changeSchool.${key}.message`)}
					/>
				))}
			</FieldGroup>
		</FormScreen>
	);
}
