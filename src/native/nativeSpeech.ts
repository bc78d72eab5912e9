import Tts, {type Voice} from 'react-native-tts';

import type {SpeechService} from '@services';
import type {Language} from '@types';
import {CodedError} from '@utils/CodedError';

/** Language tags, most suitable first. Engines tag their Latin American voice es-US or es-MX. */
const LANGUAGE_TAG_PREFERENCES: Record<Language, RegExp[]> = {
  es: [/^es-AR$/, /^es-(?!ES$)/, /^es\b/],
  en: [/^en-GB$/, /^en-US$/, /^en\b/],
};

/** iOS lists its robotic and novelty voices with the same quality as the natural ones. */
const NOVELTY_VOICE_ID_PATTERN = /^com\.apple\.(eloquence|speech\.synthesis)\./;

function isUsableOffline(voice: Voice): boolean {
  return (
    !voice.networkConnectionRequired &&
    !voice.notInstalled &&
    !NOVELTY_VOICE_ID_PATTERN.test(voice.id)
  );
}

async function findOfflineVoice(language: Language): Promise<Voice | undefined> {
  await Tts.getInitStatus();
  const voices = (await Tts.voices())
    .filter(isUsableOffline)
    .sort((first, second) => second.quality - first.quality);
  return LANGUAGE_TAG_PREFERENCES[language]
    .flatMap(pattern => voices.filter(voice => pattern.test(voice.language)))
    .at(0);
}

async function configureEngine(language: Language): Promise<void> {
  const voice = await findOfflineVoice(language);
  if (!voice) {
    throw new CodedError(
      'voice_missing',
      `No offline voice is installed for language "${language}"`,
    );
  }
  await Tts.setDefaultVoice(voice.id);
  await Tts.setDucking(true);
  await Tts.setIgnoreSilentSwitch('ignore');
}

function isMissingEngineError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'no_engine';
}

export function createNativeSpeech(): SpeechService {
  let engineLanguage: Language | null = null;
  // Lets a later call cancel an utterance that is still waiting for the engine.
  let latestRequestId = 0;

  return {
    async speakText(text, language) {
      const requestId = ++latestRequestId;
      if (engineLanguage !== language) {
        await configureEngine(language);
        engineLanguage = language;
      }
      if (requestId === latestRequestId) {
        // The native module runs the two calls in order.
        await Promise.all([Tts.stop(false), Tts.speak(text)]);
      }
    },

    async stopSpeaking() {
      latestRequestId++;
      if (engineLanguage !== null) {
        await Tts.stop(false);
      }
    },

    async hasOfflineVoice(language) {
      try {
        return (await findOfflineVoice(language)) !== undefined;
      } catch (error) {
        if (isMissingEngineError(error)) {
          return false;
        }
        throw error;
      }
    },
  };
}
