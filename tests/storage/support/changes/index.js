// Every kind of change to the sample garden. A name starts with the thunk that it runs.
import { changeSettings } from '@/redux/thunks/settings';
import { CROP_CHANGES } from './crops';
import { PHOTO_CHANGES } from './photos';
import { PLAN_CHANGES } from './plans';
import { PLANT_CHANGES } from './plants';

/** Each gives its thunk, after any change that has to come first. */
export const CHANGES = {
  ...PLANT_CHANGES,
  ...CROP_CHANGES,
  ...PLAN_CHANGES,
  ...PHOTO_CHANGES,
  changeSettings: () => changeSettings({ units: 'imperial' }),
};
