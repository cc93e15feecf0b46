import countdown from '../../assets/sounds/countdown.wav';
import finish from '../../assets/sounds/finish.wav';
import rest from '../../assets/sounds/rest.wav';
import tap from '../../assets/sounds/tap.wav';
import work from '../../assets/sounds/work.wav';

export const SOUND_FILES = { countdown, work, rest, finish, tap };
