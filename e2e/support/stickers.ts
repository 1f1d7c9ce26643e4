import type {Phone} from './phone.ts';

export async function openStickers(phone: Phone) {
  await phone.press('Profile');
  await phone.press(/^Court stickers/);
}

export async function fillAddress(phone: Phone, postcode: string) {
  await phone.fill('Street', 'Ceintuurbaan');
  await phone.fill('House number', '12-A');
  await phone.fill('Postcode', postcode);
  await phone.fill('City', 'Amsterdam');
}
