import {readFileSync} from 'node:fs';
import Config from 'react-native-config';
import {version} from '../../../package.json';
import {readConfig} from './config';

jest.mock('react-native-config', () => ({}));

test('a missing API_URL is named in the error', () => {
  Config.API_URL = undefined;
  expect(readConfig).toThrow('API_URL is not set');
});

test('a trailing slash is removed from API_URL', () => {
  Config.API_URL = 'https://api.carreau.example/';
  expect(readConfig().apiUrl).toBe('https://api.carreau.example');
});

test('the Xcode project has the version of package.json', () => {
  const project = readFileSync('ios/Carreau.xcodeproj/project.pbxproj', 'utf8');
  const versions = project.match(/(?<=MARKETING_VERSION = )[^;]+/g);
  expect(new Set(versions)).toEqual(new Set([version]));
});
