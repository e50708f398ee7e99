import type { ReactElement } from 'react';
import { describeLogin, listLogins, type TestLogin } from '../../school';
import type { SimulatorConnection } from './useSimulator';

const LOGINS = listLogins();
// dev/school.json starts with one login for each role.
const ROLE_COUNT = 3;

export function LoginSection({
  state,
  runCommand,
}: SimulatorConnection): ReactElement {
  function renderLogin(login: TestLogin): ReactElement {
    return (
      <button
        key={login.email}
        className="tile"
        title={login.email}
        onClick={() => runCommand(simulator => simulator.fillLogin(login))}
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
        <p>
          {state?.isSignInOpen
            ? 'Fills in the form'
            : 'Sign out to use another'}
        </p>
      </div>
      {state?.isSignInOpen && (
        <>
          <div className="logins">
            {LOGINS.slice(0, ROLE_COUNT).map(renderLogin)}
          </div>
          <details>
            <summary>Other logins</summary>
            <div className="logins">
              {LOGINS.slice(ROLE_COUNT).map(renderLogin)}
            </div>
          </details>
        </>
      )}
    </section>
  );
}
