import { screen } from '@testing-library/react-native';
import { buildMe, buildSchool } from '../../../test/factories/account';
import { buildEnrolledStudent } from '../../../test/factories/verifications';
import { renderApp } from '../../../test/renderApp';

test('a pending student can switch to the location check', async () => {
	const { api, user } = await renderApp({ me: buildEnrolledStudent('pending') });
	api.setReply('POST /verifications', buildEnrolledStudent('verified'));

	await user.press(screen.getByRole('button', { name: 'At school? Skip the wait' }));
	await user.press(screen.getByRole('button', { name: 'Check my location' }));

	expect(await screen.findByText('Make your profile')).toBeOnTheScreen();
});

test('a pending student learns that the school has no moderator', async () => {
	await renderApp({
		me: buildEnrolledStudent('pending', { school: buildSchool({ hasModerator: false }) }),
	});

	expect(screen.getByText(/This school has no moderator yet/)).toBeOnTheScreen();
});

test('a pending student can sign out', async () => {
	const { user } = await renderApp({ me: buildEnrolledStudent('pending') });

	await user.press(screen.getByRole('button', { name: 'More options' }));
	await user.press(screen.getByRole('button', { name: /Sign out/ }));

	expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('a rejection shows its reason', async () => {
	await renderApp({
		me: buildEnrolledStudent('rejected', { rejectionReason: 'The photo is blurry' }),
	});

	expect(screen.getByRole('alert')).toHaveTextContent(/The photo is blurry/);
});

test('a rejected student verifies again with the earlier grade filled in', async () => {
	const { user } = await renderApp({ me: buildEnrolledStudent('rejected', { grade: 3 }) });

	await user.press(screen.getByRole('button', { name: 'Verify again' }));

	expect(screen.getByRole('button', { name: 'Grade, 3' })).toBeOnTheScreen();
});

test('a student asked for a photo is offered no other school or method', async () => {
	const { user } = await renderApp({
		me: buildMe({ status: 'unverified', requiresPhotoVerification: true }),
	});
	expect(screen.queryByRole('button', { name: 'Choose another school' })).toBeNull();

	await user.press(screen.getByRole('button', { name: 'Verify with my ID' }));

	expect(screen.getByRole('radio')).toHaveTextContent(/Use my student ID/);
	expect(screen.queryByRole('button', { name: 'Change school' })).toBeNull();
});
