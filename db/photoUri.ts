import { newId } from '@/utils/newId';

export const isPng = (uri: string) => uri.endsWith('.png');

export const newPhotoUri = (asPng: boolean) => `photos/${newId()}.${asPng ? 'png' : 'jpg'}`;

export const isPhotoUri = (uri: string) => /^photos\/[\w-]{1,40}\.(jpg|png)$/.test(uri);
