import { screen } from '@testing-library/react-native';
import { renderInApp } from '../../test/renderApp';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { PickerRow } from './PickerRow';
import { ProgressBar } from './ProgressBar';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { StepDots } from './StepDots';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

const options = [
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
];

test('TextField counts an emoji sequence as one character', async () => {
	await renderInApp(<TextField label="Nickname" value="민서👩‍👩‍👧" maxGraphemes={12} />);

	expect(screen.getByText('3 / 12')).toBeOnTheScreen();
});

test('TextField does not cut a paste that exceeds maxGraphemes', async () => {
	const onChangeText = jest.fn();
	const { user } = await renderInApp(
		<TextField label="Nickname" value="" maxGraphemes={3} onChangeText={onChangeText} />,
	);

	await user.paste(screen.getByLabelText('Nickname'), 'Haneul');

	expect(onChangeText).toHaveBeenLastCalledWith('Haneul');
});

test('TextField exposes its error as an alert', async () => {
	await renderInApp(<TextField label="Nickname" value="Mina" error="Already taken" />);

	expect(screen.getByRole('alert', { name: 'Already taken' })).toBeOnTheScreen();
});

test('SearchField clears its text', async () => {
	const onChangeText = jest.fn();
	const { user } = await renderInApp(
		<SearchField label="Search" value="exam" onChangeText={onChangeText} />,
	);

	await user.press(screen.getByRole('button', { name: 'Clear search' }));

	expect(onChangeText).toHaveBeenCalledWith('');
});

test('SwitchRow inverts its value on press', async () => {
	const onChange = jest.fn();
	const { user } = await renderInApp(<SwitchRow title="Votes" value onChange={onChange} />);

	await user.press(screen.getByRole('switch', { name: 'Votes', checked: true }));

	expect(onChange).toHaveBeenCalledWith(false);
});

test('SegmentedControl reports the pressed segment', async () => {
	const onChange = jest.fn();
	const { user } = await renderInApp(
		<SegmentedControl options={options} value="light" onChange={onChange} />,
	);

	await user.press(screen.getByRole('tab', { name: 'Dark', selected: false }));

	expect(onChange).toHaveBeenCalledWith('dark');
});

test.each([
	['list', undefined],
	['grid', 2],
])('PickerRow reports the option chosen in its %s', async (_layout, columnCount) => {
	const onChange = jest.fn();
	const { user } = await renderInApp(
		<PickerRow
			title="Theme"
			options={options}
			value="light"
			columnCount={columnCount}
			onChange={onChange}
		/>,
	);

	await user.press(screen.getByRole('button', { name: 'Theme, Light' }));
	await user.press(screen.getByRole('radio', { name: 'Dark', checked: false }));

	expect(onChange).toHaveBeenCalledWith('dark');
});

test('a selected Chip is a checked radio button', async () => {
	await renderInApp(<Chip label="Exam" isSelected onPress={jest.fn()} />);

	expect(screen.getByRole('radio', { name: 'Exam' })).toBeChecked();
});

test('IconButton includes its badge count in its name', async () => {
	await renderInApp(
		<IconButton icon="bell" label="Notifications" badgeCount={120} onPress={jest.fn()} />,
	);

	expect(screen.getByRole('button', { name: 'Notifications, 120 new' })).toHaveTextContent(/99\+/);
});

test('ProgressBar exposes its filled segments as a percentage', async () => {
	await renderInApp(<ProgressBar label="Round" value={3} segmentCount={12} />);

	expect(screen.getByRole('progressbar', { name: 'Round' })).toHaveAccessibilityValue({ now: 25 });
});

test('StepDots names the current step', async () => {
	await renderInApp(<StepDots current={2} count={3} />);

	expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
});
