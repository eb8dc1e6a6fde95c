export const photos = {
	takePhoto: 'Take a photo',
	choosePhoto: 'Choose from my photos',
	uploading: 'Uploading {{label}}',
	remove: 'Remove {{label}}',
	retry: 'Retry',
	retryLabel: 'Retry uploading {{label}}',
	noCamera: 'This device has no camera. Choose a photo instead.',
	cameraBlocked: {
		title: 'Camera access is off',
		message: 'Turn it on in Settings to take a photo, or choose one that you already have.',
	},
};
