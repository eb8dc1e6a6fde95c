export const photos = {
	takePhoto: '사진 찍기',
	choosePhoto: '앨범에서 고르기',
	uploading: '{{label}} 올리는 중',
	remove: '{{label}} 삭제',
	retry: '재시도',
	retryLabel: '{{label}} 업로드 재시도',
	noCamera: '이 기기에는 카메라가 없어요. 앨범에서 사진을 골라 주세요.',
	cameraBlocked: {
		title: '카메라 권한이 꺼져 있어요',
		message: '설정에서 권한을 켜고 사진을 찍거나, 앨범에서 사진을 골라 주세요.',
	},
};
