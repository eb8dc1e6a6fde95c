import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([
	['ios', { width: 360, height: 640 }],
	['android', { width: 1080, height: 1920 }],
])('captures 1080x1920 pixels on a 3x %s screen', async (platform, expectedSize) => {
	jest.replaceProperty(Platform, 'OS', platform);
	jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

	await sharing.captureView(createRef());

	expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize);
});

test.each([
	['ios', '/cache/card.png'],
	['android', 'file:///cache/card.png'],
])('returns a capture on %s as a file URI', async (platform, output) => {
	jest.replaceProperty(Platform, 'OS', platform);
	captureRef.mockResolvedValue(output);

	expect(await sharing.captureView(createRef())).toBe('file:///cache/card.png');
});

test('shares an image together with its message', async () => {
	Share.open.mockResolvedValue({ success: true });

	const result = await sharing.shareImage({ uri: 'file:///card.png', message: 'Ask me' });

	expect(result).toBe('shared');
	expect(Share.open.mock.lastCall[0]).toMatchObject({ url: 'file:///card.png', message: 'Ask me' });
});

test('shares a JSON file as UTF-8', async () => {
	Share.open.mockResolvedValue({ success: true });
	const json = '{"text": "100% 좋아요 🎉"}';

	await sharing.shareJsonFile('data.json', json);

	expect(Share.open.mock.lastCall[0]).toMatchObject({
		urls: [`data:application/json;base64,${Buffer.from(json).toString('base64')}`],
		filenames: ['data.json'],
	});
});

test('reports a dismissed sheet as cancelled instead of rejecting', async () => {
	Share.open.mockResolvedValue({ success: false, dismissedAction: true });

	expect(await sharing.shareText('Join me')).toBe('cancelled');
	expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});
