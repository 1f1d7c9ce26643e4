import type {Phone} from './phone.ts';

export async function openNearbyLocation(phone: Phone, name: string): Promise<void> {
  await phone.page.getByTestId('nearby-list').getByRole('button', {name}).click();
  await phone.getControl('Leaderboard', 'heading').waitFor();
}

export async function searchMap(phone: Phone, text: string): Promise<void> {
  await phone.press('Place or postcode');
  await phone.fill('Place or postcode', text);
}

export async function fillLocationDetails(
  phone: Phone,
  details: {name: string; address: string; postcode: string; city: string},
): Promise<void> {
  await phone.fill('Name', details.name);
  await phone.fill('Street and number', details.address);
  await phone.fill('Postcode', details.postcode);
  await phone.fill('City', details.city);
}

export async function dragPin({page}: Phone, offset: {x: number; y: number}): Promise<void> {
  const pin = page.getByTestId('draggable-pin');
  await pin.hover();
  const {x, y, width, height} = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {steps: 3});
  await page.mouse.up();
}
