import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

let handle;
let file;

function shareContent(writeContent) {
  const metadata = {
    name: 'log.json',
    mimeType: 'application/json',
    typeIdentifier: 'public.json',
  };
  return fileSharing.shareFile('user', { ...metadata, writeContent });
}

beforeEach(() => {
  jest.clearAllMocks();
  handle = { writeBytes: jest.fn(), close: jest.fn() };
  file = {
    uri: 'file:///log.json',
    exists: true,
    create: jest.fn(),
    delete: jest.fn(),
    open: () => handle,
  };
  File.mockImplementation(() => file);
});

test('the parts are written in order as UTF-8', async () => {
  await shareContent((append) => ['a', 'é'].forEach((text) => append(text)));
  expect(handle.writeBytes.mock.calls.map(([bytes]) => [...bytes])).toEqual([[0x61], [0xc3, 0xa9]]);
});

test('the file is closed before it is shared', async () => {
  shareAsync.mockImplementationOnce(async () => expect(handle.close).toHaveBeenCalled());
  await shareContent(jest.fn());
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ UTI: 'public.json' }),
  );
});

test('a failed write deletes the partial file and shares nothing', async () => {
  handle.writeBytes.mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(shareContent((append) => append('a'))).rejects.toThrow('No space');
  expect(file.delete).toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
});
