import fs from 'node:fs';

import {installBlobUtilModule} from './support/blobUtilModule';
import {emitNativeEvent, setPlatform} from './support/nativeModule';

const {blobUtil, rootDirectory} = installBlobUtilModule();
const {createNativePackFiles} = require('@native/nativePackFiles');

it.each([
  {platform: 'android', directory: 'bundle-assets://pack', isReadableInPlace: false},
  {platform: 'ios', directory: `${rootDirectory}/Baqueano.app/pack`, isReadableInPlace: true},
])('locates the bundled pack on $platform', ({platform, ...expected}) => {
  setPlatform(platform);

  expect(createNativePackFiles(null).bundledPack).toEqual(expected);
});

describe.each(['android', 'ios'])('files on %s', platform => {
  let packFiles;
  let directory;

  beforeEach(() => {
    setPlatform(platform);
    packFiles = createNativePackFiles(null);
    directory = fs.mkdtempSync(`${rootDirectory}/pack-`);
    fs.writeFileSync(`${directory}/source`, 'abc');
  });

  it('reports a file size as a number', async () => {
    expect(await packFiles.getFileSize(`${directory}/source`)).toBe(3);
  });

  it('reports null for the size of a missing file', async () => {
    expect(await packFiles.getFileSize(`${directory}/missing`)).toBeNull();
  });

  it('hashes with SHA-256', async () => {
    expect(await packFiles.hashFile(`${directory}/source`)).toMatch(/^ba7816bf8f01cfea/);
  });

  it('copies over the remains of an interrupted copy', async () => {
    fs.writeFileSync(`${directory}/copy`, 'a');
    await packFiles.copyFile(`${directory}/source`, `${directory}/copy`);

    expect(await packFiles.readTextFile(`${directory}/copy`)).toBe('abc');
  });

  it('keeps a directory that already exists', async () => {
    await packFiles.createDirectory(directory);

    expect(fs.readdirSync(directory)).toEqual(['source']);
  });

  it('accepts the removal of a missing path', async () => {
    await expect(packFiles.removePath(`${directory}/missing`)).resolves.toBeUndefined();
  });

  it('reports free space in bytes', async () => {
    expect(await packFiles.getFreeBytes()).toBe(5e9);
  });
});

describe('downloads', () => {
  const onProgress = jest.fn();

  function startDownload(signal = new AbortController().signal) {
    const result = createNativePackFiles(null).downloadFile({
      url: 'https://example.test/tiles.mbtiles',
      destinationPath: `${rootDirectory}/tiles.mbtiles`,
      signal,
      onProgress,
    });
    const [, taskId, , , , , callback] = blobUtil.fetchBlob.mock.lastCall;
    return {
      result,
      emitProgress: written =>
        emitNativeEvent('ReactNativeBlobUtilProgress', {taskId, written, total: '4096'}),
      finishRequest: status => callback(null, 'path', `${rootDirectory}/tiles.mbtiles`, {status}),
    };
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
  });

  it('resolves to the HTTP status', async () => {
    const download = startDownload();
    download.finishRequest(404);

    expect(await download.result).toBe(404);
  });

  it('reports the received bytes as a number', () => {
    const download = startDownload();
    download.emitProgress('1024');
    download.finishRequest(200);

    expect(onProgress).toHaveBeenCalledWith(1024);
  });

  it('cancels the request when the signal aborts', async () => {
    const controller = new AbortController();
    const download = startDownload(controller.signal);
    controller.abort();

    await expect(download.result).rejects.toThrow('canceled');
  });

  it('fails after a minute with no data', async () => {
    const download = startDownload();
    jest.advanceTimersByTime(60_000);

    await expect(download.result).rejects.toThrow('canceled');
  });

  it('continues for as long as data arrives', async () => {
    const download = startDownload();
    jest.advanceTimersByTime(50_000);
    download.emitProgress('1024');
    jest.advanceTimersByTime(50_000);
    download.finishRequest(200);

    expect(await download.result).toBe(200);
  });
});
