import auth from './auth.json';
import availability from './availability.json';
import billing from './billing.json';
import candidates from './candidates.json';
import chat from './chat.json';
import common from './common.json';
import feed from './feed.json';
import golf from './golf.json';
import legal from './legal.json';
import likes from './likes.json';
import notifications from './notifications.json';
import photos from './photos.json';
import profile from './profile.json';
import profileDetail from './profileDetail.json';
import rounds from './rounds.json';
import safety from './safety.json';
import settings from './settings.json';
import shell from './shell.json';
import verification from './verification.json';

export const ja = {
  auth,
  availability,
  billing,
  candidates,
  chat,
  common,
  feed,
  golf,
  legal,
  likes,
  notifications,
  photos,
  profile,
  profileDetail,
  rounds,
  safety,
  settings,
  shell,
  verification,
};
