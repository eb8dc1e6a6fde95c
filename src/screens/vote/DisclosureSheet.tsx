import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';

export interface DisclosureSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
	action: ButtonProps;
}

const HINTS = [
	{ name: 'free', icon: 'school-outline', tone: 'success' },
	{ name: 'class', icon: 'door', tone: 'info' },
	{ name: 'nickname', icon: 'format-letter-case', tone: 'info' },
] as const;

/** What a vote reveals about its voter. `action` is not pinned, so it never hides the warning. */
export function DisclosureSheet({ action, ...sheetProps }: DisclosureSheetProps): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'disclosure' });
	const isSmallScreen = useIsSmallScreen();

	return (
		<Sheet {...sheetProps} title={t('title')}>
			<AppText variant={isSmallScreen ? 'small' : 'body'} color="supportingText">
				{t('introduction')}
			</AppText>
			<FieldGroup>
				{HINTS.map(({ name, ...appearance }) => (
					<Row
						key={name}
						{...appearance}
						title={t(`${name}Title`)}
						titleVariant={isSmallScreen ? 'smallStrong' : 'bodyStrong'}
						subtitle={t(`${name}Message`)}
					/>
				))}
			</FieldGroup>
			<Notice tone="warning" icon="eye-outline" message={t('warning')} />
			<Button {...action} />
		</Sheet>
	);
}
