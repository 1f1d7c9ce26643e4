import {getRules} from '../../server/src/modules/rules/service.ts';
import type {Phone} from './phone.ts';

export const {chapters} = getRules().rulebooks.en;

export function openChapter(phone: Phone, {summary}: (typeof chapters)[number]) {
  return phone.getText(summary).click();
}

export function getHeading(phone: Phone, title: string) {
  return phone.getControl(title, 'heading').last();
}
