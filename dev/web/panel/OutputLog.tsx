import {useStore} from 'zustand';

import {joinDetails} from '@utils/text';

import type {StandIns} from '../../standIns/createStandIns';

const VISIBLE_UTTERANCE_COUNT = 3;

export function OutputLog({standIns}: {standIns: StandIns}) {
  const outputs = useStore(standIns.outputs);
  const sharedFile = outputs.sharedFiles.at(-1);

  const entries = {
    Running:
      joinDetails(
        outputs.isGpsActive && 'GPS',
        outputs.isCompassActive && 'Compass',
        outputs.isKeepingAwake && 'Screen on',
      ) || 'Nothing',
    Notification: outputs.backgroundNotification?.title,
    Voice: outputs.spokenTexts.slice(-VISIBLE_UTTERANCE_COUNT).join('\n'),
    Opened: outputs.openedUrls.at(-1),
    Clipboard: outputs.clipboardText,
    'Shared text': outputs.sharedTexts.at(-1),
    'Shared file': sharedFile && (
      <a
        download={sharedFile.name}
        href={`data:${sharedFile.mimeType},${encodeURIComponent(sharedFile.text)}`}>
        {sharedFile.name}
      </a>
    ),
  };

  return (
    <section className="wide">
      <h2>What the phone is doing</h2>
      <dl>
        {Object.entries(entries)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <div key={name}>
              <dt>{name}</dt>
              <dd>{value}</dd>
            </div>
          ))}
      </dl>
    </section>
  );
}
