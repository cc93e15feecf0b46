import * as screens from './laterScreens';

/** A phone has all its code in one bundle, so there is nothing to download. */
export const loadLaterScreens = async () => screens;
