import { type ReactElement, useState } from 'react';
import { describeLogin, listLogins, type TestLogin } from '../../school';
import type { SimulatorConnection } from './useSimulator';

const LOGINS = listLogins();
// dev/school.json starts with one login for each role.
const ROLE_COUNT = 3;

export function LoginSection({
  runCommand,
}: SimulatorConnection): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);

  function renderLogin(login: TestLogin): ReactElement {
    return (
      <button
        key={login.email}
        className="tile"
        title={login.email}
        onClick={() =>
          runCommand(simulator => setHasFailed(!simulator.fillLogin(login)))
        }
        onBlur={() => setHasFailed(false)}
      >
        <strong>{login.displayName}</strong>
        <small>{describeLogin(login)}</small>
      </button>
    );
  }

  return (
    <section>
      <div className="row">
        <h2>Test logins</h2>
        <p role="status" className={hasFailed ? 'warning' : undefined}>
          {hasFailed ? 'Sign out in the app first' : 'Fills in the form'}
        </p>
      </div>
      <div className="logins">
        {LOGINS.slice(0, ROLE_COUNT).map(renderLogin)}
      </div>
      <details>
        <summary>Other logins</summary>
        <div className="logins">
          {LOGINS.slice(ROLE_COUNT).map(renderLogin)}
        </div>
      </details>
    </section>
  );
}
