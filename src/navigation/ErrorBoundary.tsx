import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../components/EmptyState';
import { ScrollContent } from '../components/ScrollContent';
import { useAppTheme } from '../theme';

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
	const { colors, dark } = useAppTheme();

	return (
		<SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
			<StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
			<ScrollContent>
				<EmptyState
					emoji="🩹"
					color="rose"
					title={t('crash.title')}
					message={t('crash.message')}
					action={{ label: t('crash.action'), onPress: onReset }}
				/>
			</ScrollContent>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
});
