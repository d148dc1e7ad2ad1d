import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { filesGateway } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'guests.csv', mimeType: 'text/csv', content: 'name' };

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('filesGateway', () => {
  it('shares the exact bytes, replacing an earlier file of the same name', async () => {
    const content = Uint8Array.of(0xef, 0xbb, 0xbf, 0x61);
    await filesGateway.shareFile(CSV_FILE);

    await filesGateway.shareFile({ ...CSV_FILE, content });

    expect([...(await getSharedFile().bytes())]).toEqual([...content]);
  });

  it('keeps a name with path characters inside the export directory', async () => {
    await filesGateway.shareFile({ ...CSV_FILE, name: '../1/23?.csv' });

    expect(getSharedFile().uri).toMatch(/\/Exports\/\.\._1_23_\.csv$/);
  });

  it('shortens a long name and keeps its extension', async () => {
    await filesGateway.shareFile({ ...CSV_FILE, name: `${'a'.repeat(300)}.csv` });

    expect(getSharedFile().name).toBe(`${'a'.repeat(60)}.csv`);
  });

  it('shares a printed PDF under the given name', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write('%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

    await filesGateway.sharePdf({ name: 'summary.pdf', html: '<p>Summary</p>' });

    expect(getSharedFile().name).toBe('summary.pdf');
    expect(await getSharedFile().text()).toBe('%PDF');
  });

  it('removes shared files on clearCache', async () => {
    await filesGateway.shareFile(CSV_FILE);

    await filesGateway.clearCache();

    expect(getSharedFile().exists).toBe(false);
  });

  it('returns null when the user cancels the picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filesGateway.pickFile(['text/csv'])).toBeNull();
  });

  it('appends the file reference that React Native uploads', async () => {
    const append = jest.fn();
    const file = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

    await filesGateway.appendToFormData({ append } as never, 'file', file);

    expect(append).toHaveBeenCalledWith('file', {
      uri: file.uri,
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});
