import {useStore} from 'zustand';

import type {StandIns} from '../../standIns/createStandIns';
import {HOTEL_OUTCOMES} from '../../standIns/fakeHotelSource';
import {ConditionCheckbox, Select} from './inputs';

interface DeviceControlsProps {
  standIns: StandIns;
  onRestart(): void;
}

export function DeviceControls({standIns, onRestart}: DeviceControlsProps) {
  const {conditions} = standIns;
  const {languageCode, billingOutcome, hotelOutcome} = useStore(conditions);

  function corruptPack(): void {
    standIns.corruptInstalledPack();
    onRestart();
  }

  function reinstallApp(): void {
    localStorage.clear();
    onRestart();
  }

  return (
    <section>
      <h2>Phone</h2>
      <ConditionCheckbox standIns={standIns} name="isOnline" label="Online" />
      <ConditionCheckbox standIns={standIns} name="isForeground" label="App in the foreground" />
      <ConditionCheckbox
        standIns={standIns}
        name="hasOfflineVoice"
        label="Offline voice installed"
      />
      <ConditionCheckbox standIns={standIns} name="isSpeechFailing" label="Speech engine fails" />
      <Select
        label="Language"
        values={['en', 'es']}
        value={languageCode}
        onChange={code => conditions.setState({languageCode: code})}
      />
      <Select
        label="Billing result"
        values={['purchased', 'cancelled', 'unavailable']}
        value={billingOutcome}
        onChange={outcome => conditions.setState({billingOutcome: outcome})}
      />
      <p>With “cancelled”, Restore finds no purchase.</p>
      <Select
        label="Hotel search result"
        values={HOTEL_OUTCOMES}
        value={hotelOutcome}
        onChange={outcome => conditions.setState({hotelOutcome: outcome})}
      />
      <ConditionCheckbox standIns={standIns} name="isWebPageFailing" label="Booking page fails" />

      <h2>Storage</h2>
      <ConditionCheckbox standIns={standIns} name="isDiskFull" label="Disk full" />
      <ConditionCheckbox
        standIns={standIns}
        name="isBundledPackCorrupt"
        label="Bundled pack is corrupt"
      />
      <ConditionCheckbox
        standIns={standIns}
        name="isPackTransferPaused"
        label="Pause pack transfers"
      />
      <div className="buttons">
        <button onClick={corruptPack}>Corrupt the installed pack</button>
        <button onClick={onRestart}>Restart the app</button>
        <button onClick={reinstallApp}>Erase and reinstall</button>
      </div>
    </section>
  );
}
