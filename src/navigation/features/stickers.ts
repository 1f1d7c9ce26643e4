import type {Feature} from '../types';

export type StickersParamList = {
  Stickers: undefined;
  LinkSticker: {code: string};
};

export const stickersFeature: Feature = {};
