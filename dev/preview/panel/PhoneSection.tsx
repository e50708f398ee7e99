import type { ReactElement } from 'react';
import type { NfcReaderStatus } from '../../../src/services/device/nfc-reader';
import type { SimulatorConnection } from './useSimulator';

const NFC_OPTIONS: { status: NfcReaderStatus; label: string }[] = [
  { status: 'reading', label: 'On' },
  { status: 'disabled', label: 'Off' },
  { status: 'unsupported', label: 'Missing' },
  { status: 'paused', label: 'Paused' },
];

export function PhoneSection({
  state,
  runCommand,
}: SimulatorConnection): ReactElement {
  return (
    <section>
      <label className="row">
        <strong>Airplane mode</strong>
        <input
          type="checkbox"
          role="switch"
          checked={state?.isAirplaneMode ?? false}
          onChange={({ target }) =>
            runCommand(simulator => simulator.setAirplaneMode(target.checked))
          }
        />
      </label>
      <div className="row">
        <strong>NFC</strong>
        <div className="segments" role="group" aria-label="NFC">
          {NFC_OPTIONS.map(({ status, label }) => (
            <button
              key={status}
              className="pill"
              aria-pressed={state?.nfcStatus === status}
              onClick={() =>
                runCommand(simulator => simulator.setNfcStatus(status))
              }
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </section>
  );
}
