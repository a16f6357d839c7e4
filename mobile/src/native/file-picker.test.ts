import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { filePicker } from './file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

async function pickFile(overrides) {
  const cachedFile = { exists: true, size: 12, delete: jest.fn(), ...overrides };
  File.mockImplementation(() => cachedFile);
  // An Android provider may report no size.
  const asset = { name: 'run.gpx', size: null, uri: 'file:///cache/DocumentPicker/id.gpx' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const [pickedFile] = await filePicker.pickFiles({ allowsMultiple: false });
  return { pickedFile, cachedFile };
}

test('cancelling picks no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test("a file without a reported size has its copy's size", async () => {
  const { pickedFile } = await pickFile();
  expect(pickedFile).toMatchObject({ name: 'run.gpx', sizeBytes: 12 });
});

test('the copy is deleted even when reading fails', async () => {
  const { pickedFile, cachedFile } = await pickFile({
    bytes: () => Promise.reject(new Error('I/O')),
  });
  await expect(pickedFile.readBytes()).rejects.toThrow('I/O');
  expect(cachedFile.delete).toHaveBeenCalled();
});
