import {useEffect, useReducer} from 'react';
import type {Device, DeviceSettings} from '../device';

const PERMISSION_SETTINGS = ['granted', 'askThenGrant', 'askThenDeny', 'denied', 'blocked'];
const LANGUAGE_TAGS = ['en-GB', 'nl-NL', 'nl-BE', 'fr-BE'];

type SettingName = keyof DeviceSettings;

export function DeviceControls({device}: {device: Device}) {
  const [, rerender] = useReducer(count => count + 1, 0);
  useEffect(() => device.subscribe('change', rerender), [device]);

  const renderNumber = (label: string, name: SettingName, step: number) => (
    <label>
      {label}
      <input
        type="number"
        step={step}
        defaultValue={Number(device.settings[name])}
        onChange={({target}) => target.value && device.update({[name]: target.valueAsNumber})}
      />
    </label>
  );
  const renderCheckbox = (label: string, name: SettingName, checkedValue = true) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={device.settings[name] === checkedValue}
        onChange={() => device.update({[name]: !device.settings[name]})}
      />
    </label>
  );
  const renderSelect = (label: string, name: SettingName, options: string[]) => (
    <label>
      {label}
      <select
        value={String(device.settings[name] ?? '')}
        onChange={({target}) => device.update({[name]: target.value || null})}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
  const renderEventForm = (label: string, event: 'scan' | 'url', placeholder: string) => (
    <form action={data => device.emit(event, String(data.get('value')))}>
      <button type="submit">{label}</button>
      <input name="value" aria-label={label} placeholder={placeholder} />
    </form>
  );

  return (
    <>
      <fieldset>
        <legend>Position</legend>
        {renderNumber('Latitude', 'lat', 0.001)}
        {renderNumber('Longitude', 'lon', 0.001)}
        {renderNumber('Accuracy (m)', 'accuracyMeters', 10)}
        {renderNumber('Delay (ms)', 'positionDelayMs', 1000)}
        {renderSelect('Failure', 'positionFailure', [
          '',
          'services_disabled',
          'timeout',
          'unavailable',
        ])}
        {renderCheckbox('Mocked', 'isPositionMocked')}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {renderCheckbox('Airplane mode', 'isOnline', false)}
        {renderCheckbox('Map tiles fail', 'areTilesAvailable', false)}
        {renderSelect('Location permission', 'locationPermission', PERMISSION_SETTINGS)}
        {renderSelect('Camera permission', 'cameraPermission', PERMISSION_SETTINGS)}
        {renderSelect('Notifications', 'notificationsPermission', PERMISSION_SETTINGS)}
        {renderSelect('Language', 'languageTag', [
          ...new Set([navigator.language, ...LANGUAGE_TAGS]),
        ])}
        {renderNumber('Text size', 'fontScale', 0.25)}
        {renderEventForm('Scan a code', 'scan', 'QR content')}
        {renderEventForm('Open a link', 'url', 'carreau://…')}
      </fieldset>
      <fieldset>
        <legend>The app asked the phone to</legend>
        <ul>
          {device.actions
            .map(({type, value}, index) => (
              <li key={index}>
                {type}: {value.slice(0, 200)}
              </li>
            ))
            .reverse()}
        </ul>
      </fieldset>
    </>
  );
}
