import type {ReactElement} from 'react';
import {TEST_LOGINS} from '../../seed/testLogins';

export function LoginsPanel(): ReactElement {
  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({label, email, password}) => (
        <p key={email}>
          {label}: <code>{email}</code> <code>{password}</code>
        </p>
      ))}
    </section>
  );
}
