import type {Language} from '@types';

export interface SpeechService {
  /** Interrupts the current utterance and speaks `text`. Rejects when the engine fails. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeaking(): Promise<void>;
  hasOfflineVoice(language: Language): Promise<boolean>;
}
