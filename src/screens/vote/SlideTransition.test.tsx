import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInApp } from '../../../test/renderApp';
import { Button } from '../../components/Button';
import { SlideTransition } from './SlideTransition';

function Slides() {
	const [index, setIndex] = useState(0);
	return (
		<SlideTransition>
			<Button key={index} label={`Slide ${index}`} onPress={() => setIndex(index + 1)} />
		</SlideTransition>
	);
}

function waitForRemoval(text) {
	return waitFor(() =>
		expect(screen.queryByText(text, { includeHiddenElements: true })).not.toBeOnTheScreen(),
	);
}

test('a slide ignores presses while it enters', async () => {
	await renderInApp(<Slides />);

	fireEvent.press(screen.getByText('Slide 0'));
	fireEvent.press(screen.getByText('Slide 1'));
	await waitForRemoval('Slide 0');

	expect(screen.getByText('Slide 1')).toBeOnTheScreen();
});

test('a slide takes presses once the previous one has left', async () => {
	await renderInApp(<Slides />);
	fireEvent.press(screen.getByText('Slide 0'));
	await waitForRemoval('Slide 0');

	fireEvent.press(screen.getByText('Slide 1'));
	await waitForRemoval('Slide 1');

	expect(screen.getByText('Slide 2')).toBeOnTheScreen();
});
