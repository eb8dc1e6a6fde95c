import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { HeaderlessScreen } from '../components/HeaderlessScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
	onError(): void;
}

interface ErrorBoundaryState {
	hasError: boolean;
}

/** Catches render errors. Its button remounts the children, which resets the navigation state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
	state: ErrorBoundaryState = { hasError: false };

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasError: true };
	}

	componentDidCatch(): void {
		this.props.onError();
	}

	render(): ReactNode {
		return this.state.hasError ? (
			<ErrorFallback onReset={() => this.setState({ hasError: false })} />
		) : (
			this.props.children
		);
	}
}

function ErrorFallback({ onReset }: { onReset(): void }): ReactElement {
	const { t } = useTranslation();

	return (
		<HeaderlessScreen>
			<EmptyState
				emoji="🩹"
				color="rose"
				title={t('crash.title')}
				message={t('crash.message')}
				action={{ label: t('crash.action'), onPress: onReset }}
			/>
		</HeaderlessScreen>
	);
}
