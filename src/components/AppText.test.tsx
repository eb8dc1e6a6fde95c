import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderInApp } from '../../test/renderApp';
import { AppText } from './AppText';

test.each([
	['Korean words on Android', 'android', {}, '2학년 친구 OK', '2\u2060학\u2060년 친\u2060구 OK'],
	['nothing on iOS', 'ios', {}, '친구', '친구'],
	['nothing in text that can be copied', 'android', { selectable: true }, '친구', '친구'],
])('joins %s', async (_description, platform, props, text, expected) => {
	jest.replaceProperty(Platform, 'OS', platform);

	await renderInApp(<AppText {...props}>{text}</AppText>);

	expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a screen reader gets the text without word joiners', async () => {
	jest.replaceProperty(Platform, 'OS', 'android');

	await renderInApp(<AppText>친구</AppText>);

	expect(screen.getByLabelText('친구')).toBeOnTheScreen();
});
