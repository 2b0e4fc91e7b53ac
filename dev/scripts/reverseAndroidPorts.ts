import {execFileSync} from 'node:child_process';
import {PORTS} from '../addresses';

// Lets an Android device reach this computer's loopback servers at the same addresses.
for (const port of Object.values(PORTS)) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
