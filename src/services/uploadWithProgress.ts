import type { UploadRequest } from './http';

function createAbortError(): Error {
	return Object.assign(new Error('The upload was aborted'), { name: 'AbortError' });
}

/** Implements `Upload` on XMLHttpRequest, because `fetch` reports no upload progress. */
export function uploadWithProgress({
	url,
	headers,
	body,
	onProgress,
	signal,
}: UploadRequest): Promise<Response> {
	return new Promise((resolve, reject) => {
		if (signal?.aborted) {
			reject(createAbortError());
			return;
		}
		const request = new XMLHttpRequest();
		request.open('POST', url);
		for (const [name, value] of Object.entries(headers)) {
			request.setRequestHeader(name, value);
		}
		request.upload.onprogress = ({ loaded, total }) => {
			if (total > 0) {
				onProgress?.(Math.min(loaded / total, 1));
			}
		};
		request.onload = () => resolve(new Response(request.responseText, { status: request.status }));
		request.onerror = () => reject(new TypeError('Network request failed'));
		// The operating system's own timeout fires this event even though `timeout` is not set.
		request.ontimeout = () => reject(new TypeError('Network request timed out'));
		request.onabort = () => reject(createAbortError());
		signal?.addEventListener('abort', () => request.abort());
		request.send(body);
	});
}
