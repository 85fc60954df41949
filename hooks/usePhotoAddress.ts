import { useEffect, useState } from 'react';
import { locatePhoto } from '@/redux/thunks/photos';
import type { Photo } from '@/types/records';
import { useAppDispatch } from './useStore';

/** Undefined while the file is looked for, and null when it is missing or cannot be shown. */
export function usePhotoAddress(photo: Photo) {
  const dispatch = useAppDispatch();
  const [address, setAddress] = useState<string | null>();
  useEffect(() => {
    dispatch(locatePhoto(photo)).then(setAddress, () => setAddress(null));
  }, [dispatch, photo]);
  return { address, markMissing: () => setAddress(null) };
}
