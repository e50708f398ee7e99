import { createToken } from '../../dev/fake-server/fake-api';
import { openStore } from '../../src/redux/store/open-store';
import { startHeadlessApp } from '../support/headless-app';
import { createPhone } from '../support/test-phone';
import version1Values from './format-version-1.json';

function createVersion1Phone() {
  const phone = createPhone();
  for (const [key, value] of Object.entries(version1Values)) {
    phone.device.storage.values.set(key, JSON.stringify(value));
  }
  phone.device.tokenStore.token = createToken(
    version1Values.session.profile.email,
  );
  return phone;
}

test('every value of format version 1 is restored', async () => {
  const store = await openStore(createVersion1Phone().services);

  expect(store.getState()).toMatchObject(version1Values);
});

test('the queue of format version 1 uploads', async () => {
  const { app, server } = await startHeadlessApp(createVersion1Phone());

  expect(app.queue).toEqual([]);
  expect(server.scans).toMatchObject([
    { studentName: 'Amara Okafor', action: 'drop' },
    { studentName: 'Hana Kobayashi', voidedAt: expect.any(String) },
    { studentName: 'Mateo Alvarez', action: 'board' },
  ]);
});
