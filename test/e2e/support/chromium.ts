import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
	const directories = process.env.PATH?.split(path.delimiter) ?? [];
	const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
		directories.map((directory) => path.join(directory, name)),
	).find(existsSync);
	if (!executablePath) {
		throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
	}
	return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
	return {
		executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
		// Without a GPU, software compositing costs far less CPU than an emulated one.
		args: ['--disable-gpu', '--disable-software-rasterizer', '--font-render-hinting=none'],
	};
}
