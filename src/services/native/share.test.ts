import Share from 'react-native-share';
import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('a file is encoded as UTF-8', async () => {
  const content = 'Mène 13, Şükrü 🎯';
  await share.shareFile({filename: 'carreau.txt', mimeType: 'text/plain', content});
  expect(jest.mocked(Share.open).mock.lastCall?.[0].urls).toEqual([
    `data:text/plain;base64,${Buffer.from(content).toString('base64')}`,
  ]);
});
