const RELEASE_FILES = ['index.js', 'App.tsx', 'src/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVICE_LIBRARIES = [
	'@bam.tech/react-native-image-resizer',
	'@notifee/react-native',
	'@react-native-clipboard/clipboard',
	'@react-native-community/netinfo',
	'expo',
	'expo-*',
	'react-native-bootsplash',
	'react-native-geolocation-service',
	'react-native-haptic-feedback',
	'react-native-image-picker',
	'react-native-keychain',
	'react-native-localize',
	'react-native-passkey',
	'react-native-permissions',
	'react-native-share',
	'react-native-view-shot',
	'whatwg-fetch',
];

/** Directories of src/, lowest layer first. A directory may not import from a later layer. */
const LAYERS = [
	['services'],
	['api', 'realtime', 'storage', 'store'],
	['components', 'hooks', 'providers'],
	['screens'],
];

const layerZones = LAYERS.slice(0, -1).map((directories, layerIndex) => ({
	target: directories.map((directory) => `./src/${directory}`),
	from: LAYERS.slice(layerIndex + 1)
		.flat()
		.map((directory) => `./src/${directory}`),
	message: 'A lower layer must not import a higher one.',
}));

// These work in Node and in the browser preview, so no test would catch them.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const PROPERTIES_MISSING_FROM_HERMES = [
	...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
		(property) => ({ object: 'Intl', property }),
	),
	{ object: 'Array', property: 'fromAsync' },
	{ object: 'Map', property: 'groupBy' },
	{ object: 'Object', property: 'groupBy' },
	{ property: 'toSorted' },
];
const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'sessionStorage', 'window'];
const IMPORTS_MISSING_FROM_HERMES = [
	{ name: 'date-fns', importNames: ['intlFormatDistance'], message: HERMES_MESSAGE },
];

module.exports = {
	root: true,
	extends: '@react-native',
	plugins: ['import'],
	ignorePatterns: [
		'/android/',
		'/ios/',
		'/server/',
		'/coverage/',
		'/screenshots/',
		'/vendor/',
		'playwright-report/',
		'test-results/',
		'*.generated.ts',
	],
	settings: {
		'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
	},
	rules: {
		'no-void': ['error', { allowAsStatement: true }],
	},
	overrides: [
		{
			// The base configuration parses only .ts and .tsx files as TypeScript.
			files: ['*.mts'],
			parser: '@typescript-eslint/parser',
			plugins: ['@typescript-eslint'],
		},
		{
			files: ['*.{ts,tsx,mts}'],
			excludedFiles: TEST_FILES,
			rules: {
				'@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
				'@typescript-eslint/no-explicit-any': 'error',
			},
		},
		{
			files: RELEASE_FILES,
			excludedFiles: TEST_FILES,
			rules: {
				'import/no-restricted-paths': [
					'error',
					{
						basePath: __dirname,
						zones: [
							...layerZones,
							{
								target: '.',
								from: ['./dev', './test'],
								message: 'Release code must not import dev/ or test/.',
							},
						],
					},
				],
				'no-restricted-globals': [
					'error',
					...BROWSER_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
				],
				'no-restricted-imports': [
					'error',
					{
						paths: IMPORTS_MISSING_FROM_HERMES,
						patterns: [
							{
								group: [...DEVICE_LIBRARIES, '**/services/native'],
								message: 'Use the interface from useServices().',
							},
						],
					},
				],
				'no-restricted-properties': [
					'error',
					...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
				],
				'no-restricted-syntax': [
					'error',
					{
						selector:
							"BinaryExpression[left.property.name='OS'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
						message: 'Browser behavior belongs in a stand-in under dev/.',
					},
				],
			},
		},
		{
			files: ['./index.js', 'src/services/native/**'],
			rules: {
				'no-restricted-imports': ['error', { paths: IMPORTS_MISSING_FROM_HERMES }],
			},
		},
		{
			files: ['src/**/*.web.*'],
			rules: {
				'no-restricted-syntax': [
					'error',
					{ selector: 'Program', message: 'Browser behavior belongs in a stand-in under dev/.' },
				],
			},
		},
	],
};
