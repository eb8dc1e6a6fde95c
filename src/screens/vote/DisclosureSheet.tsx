import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet, type SheetProps } from '../../components/Sheet';

export interface DisclosureSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
	action: ButtonProps;
}

/** What a vote reveals about its voter. `action` is not pinned, so it never hides the warning. */
export function DisclosureSheet({ action, ...sheetProps }: DisclosureSheetProps): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'disclosure' });

	return (
		<Sheet {...sheetProps} title={t('title')}>
			<AppText color="supportingText">{t('introduction')}</AppText>
			<FieldGroup>
				<Row
					icon="school-outline"
					tone="success"
					title={t('freeTitle')}
					subtitle={t('freeMessage')}
				/>
				<Row icon="door" title={t('classTitle')} subtitle={t('classMessage')} />
				<Row icon="format-letter-case" title={t('nicknameTitle')} subtitle={t('nicknameMessage')} />
			</FieldGroup>
			<Notice tone="warning" icon="eye-outline" message={t('warning')} />
			<Button {...action} />
		</Sheet>
	);
}
