import {LinkStickerScene} from 'scenes/link-sticker';
import {RequestStickersScene} from 'scenes/request-stickers';
import {StickersScene} from 'scenes/stickers';
import type {Feature} from '../types';

export type StickersParamList = {
  Stickers: undefined;
  RequestStickers: undefined;
  LinkSticker: {code: string};
};

export const stickersFeature: Feature = {
  screens: {
    Stickers: StickersScene,
    RequestStickers: RequestStickersScene,
    LinkSticker: LinkStickerScene,
  },
  links: {Stickers: 'stickers'},
};
