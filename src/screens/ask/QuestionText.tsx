import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../../components/AppText';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { getTextLength } from '../../utils/graphemes';

const MAX_TITLE_LENGTH = 60;

interface QuestionTextProps extends Pick<AppTextProps, 'align'> {
	text: string;
}

/** An Ask's question on its gradient. Long questions and small screens get smaller type. */
export function QuestionText({ text, align }: QuestionTextProps): ReactElement {
	const isCompact = useIsSmallScreen() || getTextLength(text) > MAX_TITLE_LENGTH;

	return (
		<AppText variant={isCompact ? 'heading' : 'title'} color="onPrimary" align={align}>
			{text}
		</AppText>
	);
}
