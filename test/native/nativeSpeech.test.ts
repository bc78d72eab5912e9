import {installNativeModule, setPlatform} from './support/nativeModule';

const engine = installNativeModule('TextToSpeech', {
  getInitStatus: jest.fn(),
  voices: jest.fn(),
  setDefaultVoice: jest.fn(),
  setDucking: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
});
const {createNativeSpeech} = require('@native/nativeSpeech');

const createAndroidVoice = (language, overrides = {}) => ({
  id: `${language}-local`,
  name: `${language}-local`,
  language,
  quality: 400,
  latency: 200,
  networkConnectionRequired: false,
  notInstalled: false,
  ...overrides,
});
const createIosVoice = (id, quality = 300) => ({id, name: id, language: 'es-MX', quality});

let speech;

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  engine.voices.mockResolvedValue([createAndroidVoice('es-US'), createAndroidVoice('en-GB')]);
  speech = createNativeSpeech();
});

it.each([
  {installed: ['es-ES', 'es-US', 'es-AR'], expected: 'es-AR'},
  {installed: ['es-ES', 'es-US'], expected: 'es-US'},
  {installed: ['en-US', 'es-ES'], expected: 'es-ES'},
])('chooses $expected from $installed', async ({installed, expected}) => {
  engine.voices.mockResolvedValue(installed.map(language => createAndroidVoice(language)));
  await speech.speakText('Doblá a la derecha', 'es');

  expect(engine.setDefaultVoice).toHaveBeenCalledWith(`${expected}-local`);
});

it.each([{networkConnectionRequired: true}, {notInstalled: true}])(
  'does not count a voice with %j as offline',
  async overrides => {
    engine.voices.mockResolvedValue([createAndroidVoice('es-AR', overrides)]);

    expect(await speech.hasOfflineVoice('es')).toBe(false);
  },
);

it('reports no voice on a phone with no speech engine', async () => {
  engine.getInitStatus.mockRejectedValueOnce(
    Object.assign(new Error('No TTS engine installed'), {code: 'no_engine'}),
  );

  expect(await speech.hasOfflineVoice('es')).toBe(false);
});

it('skips the novelty voices of iOS', async () => {
  setPlatform('ios');
  engine.voices.mockResolvedValue([
    createIosVoice('com.apple.eloquence.es-MX.Grandpa'),
    createIosVoice('com.apple.voice.compact.es-MX.Paulina'),
  ]);
  await speech.speakText('Llegaste', 'es');

  expect(engine.setDefaultVoice).toHaveBeenCalledWith('com.apple.voice.compact.es-MX.Paulina');
});

it('speaks on iOS with the silent switch on', async () => {
  setPlatform('ios');
  await speech.speakText('Llegaste', 'es');

  expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

it('ducks other audio', async () => {
  await speech.speakText('Llegaste', 'es');

  expect(engine.setDucking).toHaveBeenCalledWith(true);
});

it('stops the current utterance before it speaks', async () => {
  await speech.speakText('Llegaste', 'es');

  expect(engine.stop.mock.invocationCallOrder[0]).toBeLessThan(
    engine.speak.mock.invocationCallOrder[0],
  );
});

it('changes the voice with the language', async () => {
  await speech.speakText('Llegaste', 'es');
  await speech.speakText('You have arrived', 'en');

  expect(engine.setDefaultVoice).toHaveBeenLastCalledWith('en-GB-local');
});

it('drops an utterance that is stopped while the engine starts', async () => {
  await Promise.all([speech.speakText('Llegaste', 'es'), speech.stopSpeaking()]);

  expect(engine.speak).not.toHaveBeenCalled();
});

it('rejects when the engine fails to speak', async () => {
  engine.speak.mockRejectedValueOnce(new Error('Failure of a TTS service'));

  await expect(speech.speakText('Llegaste', 'es')).rejects.toThrow('Failure of a TTS service');
});

it('uses a voice that is installed after a failed attempt', async () => {
  engine.voices.mockResolvedValueOnce([]);
  await expect(speech.speakText('Seguí derecho', 'es')).rejects.toThrow('No offline voice');
  await speech.speakText('Llegaste', 'es');

  expect(engine.speak.mock.calls).toEqual([['Llegaste', {}]]);
});
