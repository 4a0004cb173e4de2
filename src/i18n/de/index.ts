import { common } from './common';
import { exam } from './exam';
import { feedback } from './feedback';
import { install } from './install';
import { key } from './key';
import { lists } from './lists';
import { more } from './more';
import { species } from './species';
import { statistics } from './statistics';
import { taxa } from './taxa';
import { trainer } from './trainer';

export const de = {
  common,
  trainer,
  statistics,
  exam,
  species,
  taxa,
  key,
  lists,
  install,
  feedback,
  more,
};
