import { screen } from '@testing-library/react-native';
import { useController, useForm } from 'react-hook-form';
import { Text } from 'react-native';
import { renderInApp } from '../../test/renderApp';
import { ApiError, ConnectionError } from '../api/errors';
import { Button } from '../components/Button';
import { TextField } from '../components/TextField';
import { useClientId } from './useClientId';
import { useSubmitForm } from './useSubmitForm';

function CommentForm({ saveComment }) {
	const form = useForm({ defaultValues: { text: 'Good luck!' } });
	const { field } = useController({ control: form.control, name: 'text' });
	const { clientId, renewClientId } = useClientId();
	const submitForm = useSubmitForm(form, async ({ text }) => {
		await saveComment({ text, clientId });
		renewClientId();
	});
	const { errors } = form.formState;

	return (
		<>
			<TextField label="Comment" value={field.value} onChangeText={field.onChange} />
			<Text>Field error: {errors.text?.message}</Text>
			<Text>Form error: {errors.root?.message}</Text>
			<Button label="Send" onPress={submitForm} />
		</>
	);
}

async function renderForm(saveComment) {
	const { user } = await renderInApp(<CommentForm saveComment={saveComment} />);
	return () => user.press(screen.getByRole('button', { name: 'Send' }));
}

test('a refusal that names a field becomes the error of that field', async () => {
	const refusal = new ApiError(422, { code: 'text_blocked', field: 'text' });
	const pressSend = await renderForm(jest.fn().mockRejectedValue(refusal));

	await pressSend();

	expect(await screen.findByText(/^Field error: That has words/)).toBeOnTheScreen();
});

test.each([
	['a missing connection', new ConnectionError('offline'), 'This needs a connection'],
	[
		'a field outside the form',
		new ApiError(422, { code: 'upload_unavailable', field: 'photos' }),
		'That photo has expired',
	],
	['an unknown code', new ApiError(409, { code: 'added_later' as never }), 'Something went wrong'],
	['an unexpected exception', new TypeError('undefined is not a function'), 'Something went wrong'],
])('%s becomes the error of the form', async (_description, error, expectedMessage) => {
	const pressSend = await renderForm(jest.fn().mockRejectedValue(error));

	await pressSend();

	expect(await screen.findByText(new RegExp(`^Form error: ${expectedMessage}`))).toBeOnTheScreen();
});

test('a retry submits the same values and clientId', async () => {
	const saveComment = jest.fn().mockRejectedValueOnce(new ConnectionError('timeout'));
	const pressSend = await renderForm(saveComment);

	await pressSend();
	await pressSend();

	const [[firstComment], [secondComment]] = saveComment.mock.calls;
	expect(secondComment).toEqual(firstComment);
});

test('the next draft has a new clientId', async () => {
	const saveComment = jest.fn();
	const pressSend = await renderForm(saveComment);

	await pressSend();
	await pressSend();

	const [[firstComment], [secondComment]] = saveComment.mock.calls;
	expect(secondComment.clientId).not.toBe(firstComment.clientId);
});
