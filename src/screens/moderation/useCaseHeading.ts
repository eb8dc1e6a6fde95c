import { useTranslation } from 'react-i18next';
import type { ReportCase } from '../../api/moderation';

/** Returns a formatter for text such as "Comment · 3 reports". */
export function useCaseHeading(): (reportCase: ReportCase) => string {
	const { t } = useTranslation('moderation');
	return ({ targetType, reportCount }) =>
		t('cases.heading', { type: t(`targetTypes.${targetType}`), count: reportCount });
}
