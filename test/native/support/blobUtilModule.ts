// react-native-blob-util's native module on a temporary directory, with each platform's behavior.
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {Platform} from 'react-native';

import {installNativeModule} from './nativeModule';

const withCallback =
  operation =>
  (...args) => {
    const callback = args.pop();
    try {
      callback(null, operation(...args));
    } catch (error) {
      callback(error.message);
    }
  };

export function installBlobUtilModule() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'baqueano-native-'));
  afterAll(() => fs.rmSync(rootDirectory, {recursive: true}));
  const isIos = () => Platform.OS === 'ios';

  const blobUtil = installNativeModule('ReactNativeBlobUtil', {
    getConstants: () => ({
      CacheDir: `${rootDirectory}/cache`,
      DocumentDir: `${rootDirectory}/files`,
      LibraryDir: `${rootDirectory}/Library`,
      MainBundleDir: `${rootDirectory}/Baqueano.app`,
    }),
    exists: (filePath, callback) => callback(fs.existsSync(filePath), false),
    stat: withCallback(filePath => ({size: String(fs.statSync(filePath).size)})),
    unlink: withCallback(filePath => fs.rmSync(filePath, {recursive: true, force: isIos()})),
    cp: withCallback((source, destination) =>
      fs.copyFileSync(source, destination, isIos() ? fs.constants.COPYFILE_EXCL : 0),
    ),
    df: withCallback(() =>
      isIos() ? {free: 5e9, total: 64e9} : {internal_free: '5000000000', external_free: '-1'},
    ),
    async mkdir(directory) {
      if (fs.existsSync(directory)) {
        throw new Error(`Folder '${directory}' already exists`);
      }
      fs.mkdirSync(directory, {recursive: true});
    },
    hash: async (filePath, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
    slice: async (source, destination, start, end) =>
      fs.writeFileSync(destination, fs.readFileSync(source).subarray(start, end)),
    readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
    writeFile: async (filePath, encoding, data, _isTransformed, isAppended) =>
      fs.writeFileSync(filePath, data, {encoding, flag: isAppended ? 'a' : 'w'}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    enableProgressReport: jest.fn(),
    cancelRequest: jest.fn(),
  });
  return {blobUtil, rootDirectory};
}
