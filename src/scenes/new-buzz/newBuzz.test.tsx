import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {TestDevice} from '../../../test/createTestDevice';
import {createSocialDevice, joris, maud, openBuzzTab} from '../../../test/fixtures/social';
import {fill, press} from '../../../test/renderApp';

async function openForm(device = createSocialDevice()) {
  await openBuzzTab(device);
  await press('New Buzz');
  return device;
}

async function getSentBody(device: TestDevice) {
  await waitFor(() => expect(device.api.listRequests('post', '/buzzes')).toHaveLength(1));
  return device.api.listRequests('post', '/buzzes')[0].body;
}

test('a group selects its members without the sender', async () => {
  const device = await openForm();
  await press('Colleagues', 'checkbox');
  await press('Send to 2 players');
  expect(await getSentBody(device)).toEqual({
    groupId: 'colleagues',
    recipientIds: [joris.id, maud.id],
    message: '',
  });
});

test('deselecting a member drops the group', async () => {
  const device = await openForm();
  await press('Colleagues', 'checkbox');
  await press('Maud Dekker', 'checkbox');
  await press('Send to 1 player');
  expect(await getSentBody(device)).toEqual({recipientIds: [joris.id], message: ''});
});

test('a chosen player who is no longer a contact is left out', async () => {
  const device = await openForm();
  await press('Colleagues', 'checkbox');
  device.api.respond('get', '/friends', {items: [joris], invitationUrl: ''});
  device.api.respond('get', '/groups', {items: []});
  act(() => device.socketServer.emit({type: 'contacts_changed'}));
  await press('Send to 1 player');
  expect(await getSentBody(device)).toEqual({recipientIds: [joris.id], message: ''});
});

test('a chosen time is sent', async () => {
  const device = await openForm();
  await press(/^Time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 4, 12, 17, 30));
  await press('Joris Bakker', 'checkbox');
  await press('Send to 1 player');
  expect(new Date((await getSentBody(device)).proposedAt as string).toTimeString()).toMatch(
    /^17:30:00/,
  );
});

test('the counter counts an emoji as one character', async () => {
  await openForm();
  await fill('Message (optional)', '🎯'.repeat(140));
  expect(await screen.findByText('140/140')).toBeOnTheScreen();
});

test('character 141 is explained at the field', async () => {
  await openForm();
  await fill('Message (optional)', 'a'.repeat(141));
  expect(await screen.findByText('Use at most 140 characters.')).toBeOnTheScreen();
});

test('recipient 51 is explained and cannot be sent', async () => {
  const device = createSocialDevice();
  const members = Array.from({length: 49}, (_, index) => ({
    id: `member-${index}`,
    displayName: `Member ${index}`,
  }));
  device.api.respond('get', '/groups', {
    items: [{id: 'club', name: 'Club', ownerId: 'member-0', members}],
  });
  await openForm(device);
  await press('Club', 'checkbox');
  await press('Joris Bakker', 'checkbox');
  await press('Maud Dekker', 'checkbox');
  await screen.findByText(/50 players at most/);
  expect(screen.getByRole('button', {name: 'Send to 51 players'})).toBeDisabled();
});

test('the daily limit is explained, and the message stays', async () => {
  const device = await openForm();
  device.api.refuse('post', '/buzzes', 429, 'buzz_limit_reached');
  await fill('Message (optional)', 'Doublette?');
  await press('Joris Bakker', 'checkbox');
  await press('Send to 1 player');
  await screen.findByText(/You can send more after midnight/);
  expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Doublette?');
});
