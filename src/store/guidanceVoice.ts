import {isFeatureLocked} from '@domain/Entitlement/featureLocks';
import {formatUtterance} from '@domain/Navigation/announcementText';
import type {Announcement} from '@domain/Navigation/navigationTypes';
import {createFormatter} from '@i18n/formatter';
import type {Language} from '@types';

import type {StoreDependencies} from './storeDependencies';

/** Speaks when the user's purchase and settings allow it, and reports whether the engine failed. */
export function createGuidanceVoice(
  {services: {speech}, i18n, entitlementStore, settingsStore}: StoreDependencies,
  onResult: (hasFailed: boolean) => void,
) {
  return {
    speakAnnouncements(announcements: Announcement[]): void {
      const {voice, units} = settingsStore.getState().settings;
      if (
        !voice ||
        isFeatureLocked({name: 'voice_guidance'}, entitlementStore.getState().isAdvanced)
      ) {
        return;
      }
      const language = i18n.language as Language;
      const text = formatUtterance(announcements, i18n.t, createFormatter(language, units));
      speech.speakText(text, language).then(
        () => onResult(false),
        () => onResult(true),
      );
    },
    stopSpeaking(): void {
      speech.stopSpeaking().catch(() => onResult(true));
    },
  };
}
