import { newId } from '@/utils/newId';

export const newPhotoUri = () => `photos/${newId()}.jpg`;

export const isPhotoUri = (uri: string) => /^photos\/[\w-]{1,40}\.jpg$/.test(uri);
