import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../api/errors';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a submit handler that validates `form` and then runs `submitValues`. A failure keeps the
 * values, and becomes the error of the field that the server names, or else `errors.root`.
 */
export function useSubmitForm<Values extends FieldValues, Context, ValidValues>(
	form: UseFormReturn<Values, Context, ValidValues>,
	submitValues: (values: ValidValues) => Promise<unknown>,
): () => Promise<void> {
	const getErrorMessage = useErrorMessage();

	const submitForm = form.handleSubmit(async (values) => {
		try {
			await submitValues(values);
		} catch (error) {
			const field = error instanceof ApiError ? error.field : undefined;
			const name = field && field in form.getValues() ? (field as Path<Values>) : 'root';
			form.setError(name, { type: 'server', message: getErrorMessage(error) });
		}
	});

	return async () => {
		await submitForm();
	};
}
