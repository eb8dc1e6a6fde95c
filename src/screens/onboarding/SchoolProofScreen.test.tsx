import { screen } from '@testing-library/react-native';
import { buildSchool } from '../../../test/factories/account';
import {
	buildApplicant,
	buildEnrolledStudent,
	buildLocationResult,
} from '../../../test/factories/verifications';
import { createErrorResponse, failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

/** The student has given a grade and a class before, so the form starts complete. */
async function renderProofScreen(
	school = buildSchool(),
	me = buildEnrolledStudent('unverified', { school }),
) {
	const app = await renderApp({ me, route: { name: 'SchoolProof', params: { school } } });
	const pressButton = async (name: string | RegExp) =>
		app.user.press(await screen.findByRole('button', { name }));

	return {
		...app,
		pressButton,
		async sendIdPhoto() {
			await app.user.press(screen.getByRole('radio', { name: /Use my student ID/ }));
			await pressButton('Add my ID photo');
			await pressButton('Take a photo');
			await pressButton('Send for review');
		},
	};
}

function queryLocationChoice() {
	return screen.queryByRole('radio', { name: /I’m at school now/ });
}

function refuseAsTooFar(api: FakeApi) {
	api.setReply('POST /verifications', createErrorResponse(422, 'too_far_from_school'));
}

describe('location check', () => {
	test('the selected grade and class are sent with the fix', async () => {
		const school = buildSchool();
		const { api, user, pressButton } = await renderProofScreen(school, buildApplicant());
		api.setReply('POST /verifications', buildEnrolledStudent('verified'));

		await pressButton(/^Grade/);
		await user.press(screen.getByRole('radio', { name: '3' }));
		await pressButton(/^Class/);
		await user.press(screen.getByRole('radio', { name: '12' }));
		await pressButton('Check my location');

		await screen.findByText('Make your profile');
		expect(api.getRequests('POST /verifications').map(({ body }) => body)).toEqual([
			{ schoolId: school.id, grade: 3, classNo: 12, lat: 37.5, lng: 127 },
		]);
	});

	test('the location is not read before a grade and a class are chosen', async () => {
		const { services, pressButton } = await renderProofScreen(buildSchool(), buildApplicant());

		await pressButton('Check my location');

		expect(await screen.findByText('Choose your grade and class.')).toBeOnTheScreen();
		expect(services.location.getCurrentLocation).not.toHaveBeenCalled();
	});

	test('a denied permission leaves only the photo method', async () => {
		const { services, pressButton } = await renderProofScreen();
		services.location.getCurrentLocation.mockResolvedValue({ status: 'denied' });

		await pressButton('Check my location');

		expect(await screen.findByRole('button', { name: 'Add my ID photo' })).toBeOnTheScreen();
		expect(queryLocationChoice()).toBeNull();
	});

	test('a permanently denied permission offers the system settings', async () => {
		const { services, pressButton } = await renderProofScreen();
		services.location.getCurrentLocation.mockResolvedValue({ status: 'blocked' });

		await pressButton('Check my location');
		await pressButton('Open Settings');

		expect(services.location.openSettings).toHaveBeenCalledTimes(1);
	});

	test('a mocked fix is not sent', async () => {
		const { api, services, pressButton } = await renderProofScreen();
		services.location.getCurrentLocation.mockResolvedValue(buildLocationResult({ isMocked: true }));

		await pressButton('Check my location');

		expect(await screen.findByText('That location is simulated')).toBeOnTheScreen();
		expect(api.getRequests('POST /verifications')).toEqual([]);
	});

	test.each([
		[200, 'You’re not at school yet'],
		[201, 'Your location wasn’t precise'],
	])('a failed check with an accuracy of %d m says "%s"', async (accuracyMeters, expectedTitle) => {
		const { api, services, pressButton } = await renderProofScreen();
		services.location.getCurrentLocation.mockResolvedValue(buildLocationResult({ accuracyMeters }));
		refuseAsTooFar(api);

		await pressButton('Check my location');

		expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
	});

	test('a failed check can be retried', async () => {
		const { api, pressButton } = await renderProofScreen();
		refuseAsTooFar(api);
		await pressButton('Check my location');
		await screen.findByText('You’re not at school yet');

		api.setReply('POST /verifications', buildEnrolledStudent('verified'));
		await pressButton('Try again');

		expect(await screen.findByText('Make your profile')).toBeOnTheScreen();
	});

	test('past the daily limit, the photo method is offered without a retry', async () => {
		const { api, pressButton } = await renderProofScreen();
		api.setReply('POST /verifications', createErrorResponse(429, 'rate_limited'));
		await pressButton('Check my location');
		await screen.findByText('No more checks today');
		expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

		await pressButton('Use my student ID');

		expect(screen.getByRole('radio', { name: /Use my student ID/ })).toBeChecked();
	});

	test('a school that turned the check off does not offer it', async () => {
		await renderProofScreen(buildSchool({ allowsLocationCheck: false }));

		expect(screen.getByText('This school verifies every student by ID.')).toBeOnTheScreen();
		expect(queryLocationChoice()).toBeNull();
	});
});

describe('ID photo', () => {
	test('a sent photo leads to the waiting screen', async () => {
		const { api, sendIdPhoto } = await renderProofScreen();
		api.setReply('POST /verifications', buildEnrolledStudent('pending'));

		await sendIdPhoto();

		expect(await screen.findByText('Your ID is waiting for review')).toBeOnTheScreen();
	});

	test('a pending student who sends another photo returns to the waiting screen', async () => {
		const school = buildSchool();
		const me = buildEnrolledStudent('pending', { school });
		const { api, sendIdPhoto } = await renderProofScreen(school, me);
		api.setReply('POST /verifications', me);

		await sendIdPhoto();

		expect(await screen.findByText('Your ID is waiting for review')).toBeOnTheScreen();
	});

	test('a failed upload is retried without picking the photo again', async () => {
		const { api, services, pressButton, sendIdPhoto } = await renderProofScreen();
		api.setReply('POST /verifications', failConnection);
		await sendIdPhoto();
		await screen.findByText(/We can’t reach Hallnote/);

		api.setReply('POST /verifications', buildEnrolledStudent('pending'));
		await pressButton('Try again');

		await screen.findByText('Your ID is waiting for review');
		expect(services.photos.pickPhotos).toHaveBeenCalledTimes(1);
	});

	test('a school without a moderator says so before the upload', async () => {
		await renderProofScreen(buildSchool({ hasModerator: false }));

		expect(screen.getByText(/This school has no moderator yet/)).toBeOnTheScreen();
	});
});
