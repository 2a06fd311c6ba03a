import { type Capture, createCapture } from './capture';
import { test as base } from './fixtures';
import { callSimulator } from './servers';
import { loadUser, type TestUser } from './users';

/** Ana Reis, Ben Cole and Bea Novak of the demo company, which all scenes of a run share. */
type Demo = { admin: TestUser; supervisor: TestUser; agent: TestUser };

export const test = base.extend<{ capture: Capture; demo: Demo }>({
  capture: async ({ page }, provide) => provide(await createCapture(page)),
  demo: async ({}, provide) => {
    await callSimulator('PUT', '/e2e/demo');
    await provide({
      admin: await loadUser('ana@lumendental.example'),
      supervisor: await loadUser('ben@lumendental.example'),
      agent: await loadUser('bea@lumendental.example'),
    });
  },
});

export { expect } from './fixtures';
