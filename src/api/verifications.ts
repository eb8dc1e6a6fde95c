import type { LocationFix } from '../services/location';
import type { Photo, PhotoService } from '../services/photos';
import { type AccountMutation, useAccountMutation } from './accountMutation';
import { useApi, useApiClients } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

export type Enrollment = Schemas['Enrollment'];

interface LocationProof {
	enrollment: Enrollment;
	fix: LocationFix;
}

interface PhotoProof {
	enrollment: Enrollment;
	photo: Photo;
	onProgress: (fraction: number) => void;
}

export function useAcceptRules(): AccountMutation<Schemas['AcceptRulesRequest']> {
	const api = useApi();
	return useAccountMutation((body) => readData(api.POST('/me/rules-acceptance', { body })));
}

export function useVerifyLocation(): AccountMutation<LocationProof> {
	const api = useApi();
	return useAccountMutation(({ enrollment, fix }) => {
		const body = { ...enrollment, lat: fix.latitude, lng: fix.longitude };
		return readData(api.POST('/verifications', { body }));
	});
}

export function useSubmitIdPhoto(photos: PhotoService): AccountMutation<PhotoProof> {
	const { postMultipart } = useApiClients();
	return useAccountMutation(async ({ enrollment, photo, onProgress }) => {
		const body = await photos.createFormData('photo', photo);
		for (const [name, value] of Object.entries(enrollment)) {
			body.append(name, String(value));
		}
		return postMultipart('/verifications', body, { onProgress });
	});
}
