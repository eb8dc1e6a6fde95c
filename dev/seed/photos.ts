import { cp } from 'node:fs/promises';
import path from 'node:path';
import type { SeedContext } from './context';
import { insertRow } from './sql';

export type SamplePhoto = 'cat' | 'festival' | 'notes' | 'studentId';

export function getSamplePhotoPath(photo: SamplePhoto): string {
	return path.join(__dirname, 'sample-photos', `${photo}.jpg`);
}

/** Stores `photo` under the server's object keys, and returns the ID of the attached upload. */
export async function createUpload(
	{ database, uploadDirectory }: Pick<SeedContext, 'database' | 'uploadDirectory'>,
	owner: { id: string },
	photo: SamplePhoto,
): Promise<string> {
	const { id } = await insertRow(database, 'uploads', {
		owner_id: owner.id,
		state: 'attached',
		created_at: new Date(),
	});
	for (const variant of ['full', 'thumbnail']) {
		await cp(getSamplePhotoPath(photo), path.join(uploadDirectory, variant, `${id}.jpg`));
	}
	return id;
}
