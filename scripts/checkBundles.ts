/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';

type Platform = 'ios' | 'android';

const PLATFORMS: Platform[] = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_500_000;
const SERVER_HOST = 'hallnote.example';

/** hermes-compiler ships binaries for these hosts only. */
const HERMES_COMPILERS: Record<string, string | undefined> = {
	'darwin-arm64': 'osx-bin/hermesc',
	'darwin-x64': 'osx-bin/hermesc',
	'linux-x64': 'linux64-bin/hermesc',
};

function runCommand(command: string, commandArguments: string[]): string {
	return execFileSync(command, commandArguments, {
		encoding: 'utf8',
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_SERVER_HOST: SERVER_HOST },
		stdio: ['ignore', 'pipe', 'inherit'],
	});
}

function formatMegabytes(byteCount: number): string {
	return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function hasNativeCode(packageName: string): boolean {
	return readdirSync(path.join('node_modules', packageName)).includes('android');
}

function listLinkedPackages(platform: Platform): string[] {
	const runAutolinking = (subcommand: string): string =>
		runCommand('expo-modules-autolinking', [subcommand, '--json', `--platform=${platform}`]);

	const reactNativePackages: object = JSON.parse(
		runAutolinking('react-native-config'),
	).dependencies;
	const expoModules: { packageName: string }[] = JSON.parse(runAutolinking('resolve')).modules;
	return [...Object.keys(reactNativePackages), ...expoModules.map((entry) => entry.packageName)];
}

function checkAutolinking(platform: Platform): void {
	const linkedPackages = listLinkedPackages(platform);
	const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
	const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.includes(name));
	if (unlinkedPackages.length > 0) {
		throw new Error(`${platform}: autolinking does not find ${unlinkedPackages.join(', ')}`);
	}
	console.log(`${platform}: autolinking finds all ${nativePackages.length} native dependencies`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
	runCommand('react-native', [
		'codegen',
		`--platform=${platform}`,
		`--outputPath=${outputDirectory}`,
	]);
	console.log(`${platform}: codegen succeeds`);
}

/** Bundles with the options that Gradle and Xcode use, and writes `${bundlePath}.map` too. */
function createBundle(platform: Platform, bundlePath: string): void {
	runCommand('expo', [
		'export:embed',
		`--platform=${platform}`,
		`--entry-file=${path.resolve('index.js')}`,
		`--bundle-output=${bundlePath}`,
		`--sourcemap-output=${bundlePath}.map`,
		'--dev=false',
		'--minify=false',
	]);
}

function checkBundleContents(platform: Platform, bundlePath: string): void {
	// Metro writes each source path from the project root, with a leading slash.
	const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
	if (!sources.includes('/App.tsx')) {
		throw new Error(`${platform}: the source map does not list /App.tsx`);
	}
	const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`${platform}: the bundle contains ${forbiddenSources.join(', ')}`);
	}
	if (!readFileSync(bundlePath, 'utf8').includes(SERVER_HOST)) {
		throw new Error(`${platform}: the bundle does not contain EXPO_PUBLIC_SERVER_HOST`);
	}
	console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

function checkBytecode(platform: Platform, bundlePath: string): void {
	const host = `${process.platform}-${process.arch}`;
	const compiler = HERMES_COMPILERS[host];
	if (!compiler) {
		console.warn(`${platform}: bytecode not checked, because hermesc has no ${host} binary`);
		return;
	}
	const bytecodePath = `${bundlePath}.hbc`;
	runCommand(path.join('node_modules/hermes-compiler/hermesc', compiler), [
		'-emit-binary',
		'-O',
		'-w',
		'-output-source-map',
		`-out=${bytecodePath}`,
		bundlePath,
	]);
	const { size } = statSync(bytecodePath);
	const summary = `${platform}: ${formatMegabytes(size)} of Hermes bytecode`;
	if (size > MAX_BYTECODE_BYTES) {
		throw new Error(`${summary} exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
	}
	console.log(summary);
}

function checkPlatform(platform: Platform): void {
	const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hallnote-bundle-'));
	const bundlePath = path.join(outputDirectory, 'main.jsbundle');
	try {
		checkAutolinking(platform);
		checkCodegen(platform, outputDirectory);
		createBundle(platform, bundlePath);
		checkBundleContents(platform, bundlePath);
		checkBytecode(platform, bundlePath);
	} finally {
		rmSync(outputDirectory, { recursive: true });
	}
}

PLATFORMS.forEach(checkPlatform);
