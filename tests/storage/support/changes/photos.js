import { addPhoto, deletePhoto } from '@/redux/thunks/photos';
import { NOW } from '../sample';

export const PHOTO_CHANGES = {
  addPhoto: () => addPhoto('mint', 'file:///cache/new.jpg', NOW),
  deletePhoto: (app) => deletePhoto(app.get('photos', 'basil-photo')),
};
