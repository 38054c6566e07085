import { writeFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { nativeFiles } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

test('shares the file that it wrote to the cache directory', async () => {
  await nativeFiles.shareCsv('fuel.csv', 'a,b');

  expect(writeFile).toHaveBeenLastCalledWith('/cache/fuel.csv', 'a,b', 'utf8');
  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/fuel.csv');
});

test('keeps a file name from leaving the cache directory', async () => {
  await nativeFiles.shareCsv('../a b.csv', '');

  expect(writeFile.mock.lastCall[0]).toBe('/cache/.._a_b.csv');
});

test('uploads a picked file by its URI', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'vans.csv', size: 10 }]);
  const form = { append: jest.fn() };

  (await nativeFiles.pickCsv()).appendToForm(form, 'file');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'content://1',
    name: 'vans.csv',
    type: 'text/csv',
  });
});

test('a cancelled pick gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFiles.pickCsv()).toBeNull();
});
