import { account } from './account';
import { common } from './common';
import { drawing } from './drawing';
import { effort } from './effort';
import { elevation } from './elevation';
import { failures } from './failures';
import { gestures } from './gestures';
import { home } from './home';
import { library } from './library';
import { map } from './map';
import { premium } from './premium';
import { refusals } from './refusals';
import { settings } from './settings';
import { sharing } from './sharing';

/** Every word that the app shows, in English. */
export const strings = {
  account,
  common,
  drawing,
  effort,
  elevation,
  failures,
  gestures,
  home,
  library,
  map,
  premium,
  refusals,
  settings,
  sharing,
};
