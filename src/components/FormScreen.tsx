import type { ReactElement } from 'react';
import { Headline } from './Headline';
import { Screen, type ScreenLayoutProps } from './Screen';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps extends ScreenLayoutProps {
	/** A centered title at the top of the content, as in onboarding steps. */
	heading?: string;
	subheading?: string;
}

/** A `Screen` whose body scrolls. */
export function FormScreen({
	heading,
	subheading,
	children,
	...screenProps
}: FormScreenProps): ReactElement {
	return (
		<Screen {...screenProps}>
			<ScrollContent>
				{!!heading && <Headline title={heading} message={subheading} />}
				{children}
			</ScrollContent>
		</Screen>
	);
}
