import {appendFileSync, existsSync, readFileSync, rmSync} from 'node:fs';
import {generateId} from '../../core/records/ids';

// The emulator reports index usage per project, so the projects that tests create are recorded.
const PROJECT_LIST_PATH = 'build/test-projects.txt';

export function createTestProjectId(): string {
  const projectId = `demo-${generateId().toLowerCase()}`;
  appendFileSync(PROJECT_LIST_PATH, `${projectId}\n`);
  return projectId;
}

/** Returns the ids that were created since the previous call. */
export function takeTestProjectIds(): string[] {
  if (!existsSync(PROJECT_LIST_PATH)) {
    return [];
  }
  const projectIds = readFileSync(PROJECT_LIST_PATH, 'utf8').trim().split('\n');
  rmSync(PROJECT_LIST_PATH);
  return projectIds;
}
