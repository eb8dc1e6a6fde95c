import { uploadWithProgress } from './uploadWithProgress';

const UPLOAD_URL = 'https://hallnote.example/uploads';
let request;

function startUpload(overrides = {}) {
	return uploadWithProgress({ url: UPLOAD_URL, headers: {}, body: new FormData(), ...overrides });
}

beforeEach(() => {
	request = {
		upload: {},
		open: jest.fn(),
		setRequestHeader: jest.fn(),
		send: jest.fn(),
		abort: () => request.onabort(),
	};
	globalThis.XMLHttpRequest = jest.fn(() => request);
});

test('posts the body with the given headers', () => {
	const body = new FormData();

	startUpload({ body, headers: { Authorization: 'Bearer token' } });

	expect(request.open).toHaveBeenCalledWith('POST', UPLOAD_URL);
	expect(request.setRequestHeader.mock.calls).toEqual([['Authorization', 'Bearer token']]);
	expect(request.send).toHaveBeenCalledWith(body);
});

test('resolves with the status and body of a refusal', async () => {
	const upload = startUpload();

	Object.assign(request, { status: 413, responseText: '{"code":"photo_too_large"}' }).onload();

	const response = await upload;
	expect(response.status).toBe(413);
	expect(await response.json()).toEqual({ code: 'photo_too_large' });
});

test('reports progress as a fraction once the total is known', () => {
	const onProgress = jest.fn();
	startUpload({ onProgress });

	request.upload.onprogress({ loaded: 0, total: 0 });
	request.upload.onprogress({ loaded: 250, total: 1000 });

	expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test.each(['onerror', 'ontimeout'])('rejects with a TypeError after %s', async (handlerName) => {
	const upload = startUpload();

	request[handlerName]();

	await expect(upload).rejects.toThrow(TypeError);
});

test('aborts the request when the signal fires', async () => {
	const controller = new AbortController();
	const upload = startUpload({ signal: controller.signal });

	controller.abort();

	await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
});

test('sends nothing when the signal has already fired', async () => {
	const upload = startUpload({ signal: AbortSignal.abort() });

	await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
	expect(request.send).not.toHaveBeenCalled();
});
