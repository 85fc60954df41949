// A process reads its time zone once, so each zone gets its own run of the rule tests.
import { execSync } from 'node:child_process';

for (const TZ of ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland']) {
  console.log(`Time zone: ${TZ}`);
  execSync('npx jest tests/rules', { stdio: 'inherit', env: { ...process.env, TZ } });
}
