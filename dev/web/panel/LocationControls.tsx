import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {LocationPermission} from '@services';
import {formatCoordinates} from '@utils/geo';

import type {StandIns} from '../../standIns/createStandIns';
import {Checkbox, ConditionCheckbox, Select} from './inputs';

const PRESET_POSITIONS = {
  'Plaza de Mayo': {lat: -34.6078, lon: -58.3735},
  Palermo: {lat: -34.5811, lon: -58.4211},
  Mendoza: {lat: -32.8895, lon: -68.8458},
  Bariloche: {lat: -41.1335, lon: -71.3103},
  'Río Gallegos': {lat: -51.623, lon: -69.2168},
};

export function LocationControls({standIns}: {standIns: StandIns}) {
  const {conditions} = standIns;
  const {position, permission, permissionAnswer, magneticHeadingDeg} = useStore(conditions);
  const [isMoving, setIsMoving] = useState(false);
  const [timeScale, setTimeScale] = useState('1');

  useEffect(() => {
    const emitFixes = () =>
      isMoving ? standIns.simulateTravel(Number(timeScale)) : standIns.emitRestingFix();
    const timer = setInterval(emitFixes, 1000);
    return () => clearInterval(timer);
  }, [standIns, isMoving, timeScale]);

  function submitPosition(form: FormData): void {
    standIns.emitFix({lat: Number(form.get('lat')), lon: Number(form.get('lon'))});
  }

  /** As on a phone, the user leaves the app, changes the permission and returns. */
  function changePermission(nextPermission: LocationPermission): void {
    conditions.setState({isForeground: false});
    conditions.setState({permission: nextPermission, isForeground: true});
  }

  function leaveRoute(): void {
    standIns.leaveRoute();
    setIsMoving(true);
  }

  return (
    <section>
      <h2>Position</h2>
      <p>{formatCoordinates(position)}</p>
      <div className="buttons">
        {Object.entries(PRESET_POSITIONS).map(([name, preset]) => (
          <button key={name} onClick={() => standIns.emitFix(preset)}>
            {name}
          </button>
        ))}
      </div>
      <form className="buttons" action={submitPosition}>
        <input
          name="lat"
          aria-label="Latitude"
          placeholder="Lat"
          type="number"
          step="any"
          min={-85}
          max={85}
          required
        />
        <input
          name="lon"
          aria-label="Longitude"
          placeholder="Lon"
          type="number"
          step="any"
          min={-180}
          max={180}
          required
        />
        <button>Set</button>
      </form>

      <h2>Movement</h2>
      <p>Drives or walks the guided route. With no route, walks north.</p>
      <div className="buttons">
        <button className="primary" onClick={() => setIsMoving(!isMoving)}>
          {isMoving ? 'Stop moving' : 'Start moving'}
        </button>
        <button onClick={leaveRoute}>Leave the route</button>
      </div>
      <Select
        label="Time scale"
        values={['1', '4', '20', '500']}
        value={timeScale}
        onChange={setTimeScale}
      />

      <h2>Sensors</h2>
      <Select
        label="Location permission"
        values={['undetermined', 'granted', 'approximate', 'denied']}
        value={permission}
        onChange={changePermission}
      />
      <Select
        label="Answer to the prompt"
        values={['granted', 'approximate', 'denied']}
        value={permissionAnswer}
        onChange={answer => conditions.setState({permissionAnswer: answer})}
      />
      <ConditionCheckbox
        standIns={standIns}
        name="isLocationProviderEnabled"
        label="Location switch"
      />
      <ConditionCheckbox standIns={standIns} name="hasGpsSignal" label="GPS signal" />
      <Checkbox
        label="Compass sensor"
        isChecked={magneticHeadingDeg !== null}
        onChange={hasSensor => conditions.setState({magneticHeadingDeg: hasSensor ? 0 : null})}
      />
      <label>
        Heading
        <input
          type="range"
          max={359}
          disabled={magneticHeadingDeg === null}
          value={magneticHeadingDeg ?? 0}
          onChange={event => conditions.setState({magneticHeadingDeg: event.target.valueAsNumber})}
        />
      </label>
    </section>
  );
}
