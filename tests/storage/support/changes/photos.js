import { put } from '@/db/garden';
import { addPhoto, commitWithFiles, deletePhoto, redatePhoto } from '@/redux/thunks/photos';
import { restoring, withPhotoBytes, zipOf } from '../backup';
import { NOW, water } from '../sample';
import { withUndo } from './withUndo';

export const PHOTO_CHANGES = {
  addPhoto: () => addPhoto('mint', 'file:///cache/new.jpg', NOW),
  commitWithFiles: ({ device }) => {
    const uris = ['photos/one.jpg', 'photos/two.jpg'];
    return commitWithFiles(
      uris,
      () => Promise.all(uris.map((uri) => device.photoFiles.save(null, uri))),
      () => uris.map((uri) => put('photos', { id: uri, plantId: 'mint', uri, takenAt: NOW })),
    );
  },
  async restoreGarden(app) {
    const zip = await zipOf(withPhotoBytes(app));
    await app.dispatch(deletePhoto(app.get('photos', 'basil-photo')));
    await app.dispatch(water(app, 'sage'));
    return restoring(zip);
  },
  deletePhoto: (app) => deletePhoto(app.get('photos', 'basil-photo')),
  ...withUndo({ redatePhoto: (app) => redatePhoto(app.get('photos', 'basil-photo'), NOW - 1) }),
};
