import buzz from './buzz';
import club from './club';
import common from './common';
import friends from './friends';
import games from './games';
import history from './history';
import location from './location';
import map from './map';
import profile from './profile';
import reservations from './reservations';
import rules from './rules';
import signIn from './signIn';
import stickers from './stickers';

export default {
  common,
  signIn,
  profile,
  map,
  location,
  rules,
  games,
  history,
  stickers,
  reservations,
  club,
  friends,
  buzz,
};
