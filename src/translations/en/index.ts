import about from './about.json';
import alert from './alert.json';
import common from './common.json';
import countries from './countries.json';
import donate from './donate.json';
import drill from './drill.json';
import errors from './errors.json';
import firstAid from './first-aid.json';
import groups from './groups.json';
import history from './history.json';
import home from './home.json';
import instructions from './instructions.json';
import metronome from './metronome.json';
import navigate from './navigate.json';
import onboarding from './onboarding.json';
import permissions from './permissions.json';
import request from './request.json';
import responder from './responder.json';
import settings from './settings.json';
import signIn from './sign-in.json';

export default {
  about,
  alert,
  common,
  countries,
  donate,
  drill,
  errors,
  firstAid,
  groups,
  history,
  home,
  instructions,
  metronome,
  navigate,
  onboarding,
  permissions,
  request,
  responder,
  settings,
  signIn,
};
