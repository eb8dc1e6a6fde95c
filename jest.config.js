const UNTRANSPILED_PACKAGES = [
	'@?react-native[^/]*',
	'@react-navigation',
	'@reduxjs',
	'@shopify/flash-list',
	'@notifee',
	'expo[^/]*',
	'immer',
	'jose',
	'react-redux',
];

module.exports = {
	preset: '@react-native/jest-preset',
	testMatch: ['**/*.test.ts?(x)'],
	testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(e2e|screenshots)/'],
	modulePathIgnorePatterns: ['<rootDir>/server/target/'],
	setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
	transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
	// The heap grows with each test file, and a two-core machine runs them all in one process.
	workerIdleMemoryLimit: '1GB',
};
