import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { linkListener } from '../services/linkListener';
import { foregroundApp } from '../tablet/foregroundApp';
import { settingsStore } from '../tablet/settings';
import { CodeForm } from './CodeForm';
import { CheckboxField, ChoiceField, InputField } from './fields';
import { SystemActivity } from './SystemActivity';

function eraseTablet(): void {
  sessionStorage.clear();
  window.location.reload();
}

export function ControlPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { platform } = useStore(settingsStore);

  if (!isOpen) {
    return (
      <button className="controls panel-handle" onClick={() => setIsOpen(true)}>
        Simulator
      </button>
    );
  }
  return (
    <aside className="controls panel" aria-label="Simulator">
      <header className="row">
        <h2>Simulator</h2>
        <button onClick={() => setIsOpen(false)}>Hide</button>
      </header>
      <ChoiceField
        name="platform"
        label="Platform"
        optionLabels={{ ios: 'iPad', android: 'Android' }}
      />
      <CheckboxField name="isAirplaneMode" label="Airplane mode" />
      <CheckboxField name="isPasscodeSet" label="Passcode set" />
      <CheckboxField name="isSystemLocationOn" label="Location services" />
      <CheckboxField name="isDownloadCorrupted" label="Corrupt downloads" />

      <h3>Inventory</h3>
      <InputField name="deviceName" label="Name" />
      <InputField name="osVersion" label="OS version" />
      <InputField name="wifiSsid" label="Wi-Fi network" />
      <InputField name="freeStorageMb" label="Free storage (MB)" />
      <CheckboxField name="isInventoryUnreadable" label="Unreadable" />

      <h3>Permissions</h3>
      <CheckboxField name="isCameraAllowed" label="Camera" />
      <CheckboxField name="isLocationAllowed" label="Location" />
      <CheckboxField name="areNotificationsAllowed" label="Notifications" />

      {platform === 'android' && (
        <>
          <CheckboxField name="isUsageAccessAllowed" label="Usage access" />
          <h3>Android</h3>
          <InputField name="homeUsageMb" label="Home data (MB)" />
          <InputField name="roamingUsageMb" label="Roaming data (MB)" />
          <InputField name="usageAgeDays" label="Used (days ago)" />
          <CheckboxField name="isPatternLock" label="Pattern as screen lock" />
          <CheckboxField
            name="isCertificatePasswordWrong"
            label="Wrong certificate password"
          />
          <ChoiceField
            name="dialogResult"
            label="Dialogs"
            optionLabels={{
              installed: 'Accept',
              cancelled: 'Cancel',
              failed: 'Fail',
            }}
          />
        </>
      )}

      <CodeForm
        label="Enrollment link"
        submitLabel="Open"
        onSubmit={url => linkListener.openUrl(url)}
      />
      <SystemActivity />
      <footer className="row">
        <button onClick={foregroundApp}>Return to the app</button>
        <button onClick={eraseTablet}>Erase tablet</button>
      </footer>
    </aside>
  );
}
