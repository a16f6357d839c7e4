import { addMinutes } from 'date-fns/addMinutes';

import {
  buildErrorResponse,
  createSignedInPhone,
  inspectStorage,
  launchManager,
  waitForState,
} from '../../../testing/account-harness';
import { CREDENTIALS, NOW } from '../../../testing/builders';

const INTACT = { hasDatabase: true, hasKeys: true, hasToken: true };
const SIGNED_OUT = { ...INTACT, hasToken: false };
const ERASED = { hasDatabase: false, hasKeys: false, hasToken: false };
const IDENTITY = { userId: CREDENTIALS.userId, email: CREDENTIALS.email };
const NEW_CREDENTIALS = { ...CREDENTIALS, token: 'new-token', userId: 'new-user' };

const isErasureComplete = (state) => state.erasure === 'complete';
const isSignedOut = (state) => state.status === 'signedOut';

/** The server deletes the account, then stays unreachable. */
async function deleteWithLostResponse() {
  const phone = await createSignedInPhone();
  phone.server.handleDelete = async () => {
    Object.assign(phone.server, { isDeleted: true, isReachable: false });
    throw new TypeError('Network request failed');
  };
  await expect(phone.manager.deleteAccount()).rejects.toMatchObject({ code: 'network' });
  await phone.account.requestSync();
  return phone;
}

async function deleteOnAnotherPhone({ server, account, manager }) {
  server.isDeleted = true;
  await account.requestSync();
  await waitForState(manager, isSignedOut);
  // Waits for the transition in progress.
  await manager.signOut();
}

describe('a confirmed deletion', () => {
  test('clears the database, the keys and the token', async () => {
    const { manager, services } = await createSignedInPhone();
    await manager.deleteAccount();
    expect(manager.getState()).toMatchObject({ status: 'deleted', erasure: 'complete' });
    expect(await inspectStorage(services)).toEqual(ERASED);
  });

  test.each([
    ['healthStore', 'disconnect'],
    ['watchLink', 'clear'],
    ['timerAlerts', 'cancelAll'],
    ['fileSharing', 'deleteSharedFiles'],
  ])('calls %s.%s', async (serviceName, methodName) => {
    const { manager, services } = await createSignedInPhone();
    const method = jest.spyOn(services[serviceName], methodName);
    await manager.deleteAccount();
    expect(method).toHaveBeenCalled();
  });

  test('clears nothing before the response', async () => {
    const { manager, services, server } = await createSignedInPhone();
    let storageDuringRequest;
    server.handleDelete = async () => {
      storageDuringRequest = await inspectStorage(services);
      return new Response(null, { status: 204 });
    };
    await manager.deleteAccount();
    expect(storageDuringRequest).toEqual(INTACT);
  });

  test('drops a draft that is written afterwards', async () => {
    const { manager, services, account } = await createSignedInPhone();
    await manager.deleteAccount();
    await account.keyValueStore.write('draft:camp:new', { name: 'Late' });
    expect(await inspectStorage(services)).toEqual(ERASED);
  });

  test('keeps the data of another account', async () => {
    const { manager, services } = await createSignedInPhone();
    await manager.signOut();
    await manager.signIn({ ...NEW_CREDENTIALS, email: 'ben@example.com' });
    await manager.deleteAccount();
    expect(await inspectStorage(services)).toEqual(SIGNED_OUT);
  });
});

describe('a failed request deletes nothing', () => {
  test('offline', async () => {
    const { manager, services } = await createSignedInPhone({ isOnline: false });
    await expect(manager.deleteAccount()).rejects.toMatchObject({ code: 'network' });
    expect(await inspectStorage(services)).toEqual(INTACT);
  });

  test('after a timeout', async () => {
    const { manager, services, server } = await createSignedInPhone();
    jest.useFakeTimers();
    server.handleDelete = async ({ signal }) => {
      jest.advanceTimersByTime(15_000);
      throw new Error(`Request aborted: ${signal.aborted}`);
    };
    await expect(manager.deleteAccount()).rejects.toMatchObject({ code: 'timeout' });
    expect(await inspectStorage(services)).toEqual(INTACT);
  });

  test.each([500, 503])('after a %i', async (status) => {
    const { manager, services, server } = await createSignedInPhone();
    server.handleDelete = async () => buildErrorResponse(status, 'internal_error');
    await expect(manager.deleteAccount()).rejects.toMatchObject({ status });
    expect(await inspectStorage(services)).toEqual(INTACT);
  });

  test('with an expired token', async () => {
    const { manager, services, server } = await createSignedInPhone();
    server.handleDelete = async () => buildErrorResponse(401, 'unauthorized');
    await expect(manager.deleteAccount()).rejects.toMatchObject({ status: 401 });
    await manager.signOut();
    expect(manager.getState()).toEqual({ status: 'signedOut', expiredEmail: CREDENTIALS.email });
    expect(await inspectStorage(services)).toEqual(SIGNED_OUT);
  });

  test('when the request cannot be stored first', async () => {
    const { manager, services, server } = await createSignedInPhone();
    jest.spyOn(services.keyValueBackend, 'setItem').mockRejectedValue(new Error('Disk full'));
    await expect(manager.deleteAccount()).rejects.toThrow('Disk full');
    expect(server.isDeleted).toBe(false);
  });
});

describe('a lost response is confirmed', () => {
  test('by a retry', async () => {
    const { manager, services, server } = await deleteWithLostResponse();
    server.isReachable = true;
    await manager.deleteAccount();
    expect(await inspectStorage(services)).toEqual(ERASED);
  });

  test('by the sync of the next launch', async () => {
    const { services, server, account } = await deleteWithLostResponse();
    await account.close();
    server.isReachable = true;
    await waitForState(await launchManager(services), isErasureComplete);
    expect(await inspectStorage(services)).toEqual(ERASED);
  });

  test('by the response to signing out', async () => {
    const { manager, services, server } = await deleteWithLostResponse();
    server.isReachable = true;
    await manager.signOut();
    await waitForState(manager, isErasureComplete);
    expect(await inspectStorage(services)).toEqual(ERASED);
  });

  test('by a new user id for the same email address', async () => {
    const { manager, services } = await deleteWithLostResponse();
    await manager.signOut();
    await manager.signIn(NEW_CREDENTIALS);
    expect(await inspectStorage(services)).toEqual(ERASED);
  });
});

describe('an unfinished erasure', () => {
  test.each([
    ['databaseFiles', 'delete'],
    ['credentialStore', 'clear'],
    ['healthStore', 'disconnect'],
  ])('is finished by the next launch after a kill in %s.%s', async (serviceName, methodName) => {
    const { manager, services, server } = await createSignedInPhone();
    await new Promise((resolve) => {
      jest.spyOn(services[serviceName], methodName).mockImplementationOnce(() => {
        resolve();
        return new Promise(() => undefined);
      });
      void manager.deleteAccount();
    });
    // The killed manager never leaves its transition, so the cleanup must not wait for it.
    manager.signOut = async () => undefined;
    server.isReachable = false;
    expect((await launchManager(services)).getState().erasure).toBe('complete');
    expect(await inspectStorage(services)).toEqual(ERASED);
  });

  test('runs the other steps when one fails', async () => {
    const { manager, services } = await createSignedInPhone();
    jest.spyOn(services.watchLink, 'clear').mockRejectedValueOnce(new Error('Session inactive'));
    await manager.deleteAccount();
    expect(manager.getState().erasure).toBe('failed');
    expect(await inspectStorage(services)).toMatchObject({ hasDatabase: false, hasToken: false });
  });

  test('is finished by a retry', async () => {
    const { manager, services } = await createSignedInPhone();
    jest.spyOn(services.databaseFiles, 'delete').mockRejectedValueOnce(new Error('Busy'));
    await manager.deleteAccount();
    await manager.retryErasure();
    expect(await inspectStorage(services)).toEqual(ERASED);
  });
});

describe('a deletion on another phone', () => {
  test('returns to sign-in with the data', async () => {
    const phone = await createSignedInPhone();
    await deleteOnAnotherPhone(phone);
    expect(phone.manager.getState()).toEqual({ status: 'signedOut', deletedCopy: IDENTITY });
    expect(await inspectStorage(phone.services)).toEqual(SIGNED_OUT);
  });

  test('is reported again after a restart', async () => {
    const phone = await createSignedInPhone();
    await deleteOnAnotherPhone(phone);
    expect((await launchManager(phone.services)).getState().deletedCopy).toMatchObject(IDENTITY);
  });

  test('is discovered at sign-in by a phone that was signed out', async () => {
    const { manager } = await createSignedInPhone();
    await manager.signOut();
    await manager.signIn(NEW_CREDENTIALS);
    expect(manager.getState().deletedCopy).toMatchObject(IDENTITY);
  });

  test('does not confirm a request that a later sync proved to have failed', async () => {
    const phone = await createSignedInPhone();
    phone.server.handleDelete = async () => buildErrorResponse(503, 'database_unavailable');
    await expect(phone.manager.deleteAccount()).rejects.toMatchObject({ status: 503 });
    phone.services.clock.now = () => addMinutes(NOW, 3);
    await phone.account.requestSync();
    await deleteOnAnotherPhone(phone);
    expect(await inspectStorage(phone.services)).toEqual(SIGNED_OUT);
  });

  test('erasing the copy keeps the token and links of the signed-in account', async () => {
    const phone = await createSignedInPhone();
    await deleteOnAnotherPhone(phone);
    await phone.manager.signIn(NEW_CREDENTIALS);
    const disconnect = jest.spyOn(phone.services.healthStore, 'disconnect');
    await phone.manager.eraseDeletedCopy(IDENTITY);
    expect(await inspectStorage(phone.services)).toEqual(ERASED);
    expect(await phone.services.credentialStore.read()).toEqual(NEW_CREDENTIALS);
    expect(disconnect).not.toHaveBeenCalled();
  });
});
