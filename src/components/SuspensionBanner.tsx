import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Me } from '../api/account';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { FieldGroup } from './FieldGroup';
import { Notice } from './Notice';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface SuspensionBannerProps {
	suspension: NonNullable<Me['suspension']>;
	supportEmail: string;
}

/** Limited to two lines, since it is on every screen; a press shows the whole reason. */
export function SuspensionBanner({
	suspension: { reason, endsAt },
	supportEmail,
}: SuspensionBannerProps): ReactElement {
	const { t } = useTranslation();
	const { formatDateTime } = useFormatters();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const date = endsAt && formatDateTime(endsAt);
	const title = date ? t('suspended.titleUntil', { date }) : t('suspended.titleIndefinite');
	const message = t('suspended.message', { reason });

	return (
		<>
			<PressableScale aria-label={`${title} ${message}`} onPress={() => setIsSheetOpen(true)}>
				<Notice
					isCompact
					tone="error"
					icon="pause-octagon-outline"
					title={title}
					message={message}
				/>
			</PressableScale>
			<Sheet
				isOpen={isSheetOpen}
				title={t('suspended.sheetTitle')}
				onClose={() => setIsSheetOpen(false)}
			>
				<AppText color="supportingText">{t('suspended.explanation')}</AppText>
				<FieldGroup footnote={t('suspended.appeal', { supportEmail })}>
					<Row icon="message-alert-outline" overline={t('suspended.reason')} title={reason} />
					<Row
						icon="calendar-clock-outline"
						overline={t('suspended.ends')}
						title={date ?? t('suspended.untilLifted')}
					/>
				</FieldGroup>
			</Sheet>
		</>
	);
}
