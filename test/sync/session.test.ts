import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { TOTP } from 'otpauth';
import { z } from 'zod';

import { getUserStorageName } from '../../src/services/store/userStore';
import { TEST_PASSWORD } from '../support/accounts';
import { buildNote } from '../support/records';
import { setUpHarness } from './support/harness';
import { type TestDevice, waitUntil } from './support/testDevice';

const DATE = '2026-03-10';
const DRAFT_TEXT = 'a'.repeat(500);

function readDraft(device: TestDevice) {
  return device.session.store.drafts.read('note/new', z.string());
}

function listStoredKeys(device: TestDevice, userId: string): Promise<string[]> {
  return device.platform.openStorage(getUserStorageName(userId)).getAllKeys();
}

describe('sessions', () => {
  const harness = setUpHarness();

  /** Returns an offline phone with an unsent voice note and a draft. */
  async function startPhoneWithBacklog() {
    const account = await harness.createAccount();
    const phone = await harness.addDevice(account.email);
    phone.setOnline(false);
    await phone.save({ notes: [buildNote(DATE, await phone.record())] });
    await phone.session.store.drafts.write('note/new', DRAFT_TEXT);
    return { account, phone };
  }

  it('opens signed in, with the journal, without a network', async () => {
    const { phone } = await startPhoneWithBacklog();
    await phone.restart();
    assert.equal((await phone.readJournal()).notes.length, 1);
  });

  it('returns the draft and pending writes of a revoked session to that user only', async () => {
    const { account, phone } = await startPhoneWithBacklog();
    const otherAccount = await harness.createAccount();
    await account.request('DELETE', '/auth/sessions');
    phone.setOnline(true);
    await phone.waitUntilSignedOut();
    await phone.restart();
    assert.deepEqual(phone.manager.state.get(), {
      status: 'signedOut',
      expiredEmail: account.email,
    });

    await phone.signIn(otherAccount.email);
    await phone.sync();
    assert.deepEqual([await readDraft(phone), (await phone.readJournal()).notes], [null, []]);
    await phone.manager.signOut(phone.session);

    await phone.signIn(account.email);
    await phone.sync();
    assert.equal(await readDraft(phone), DRAFT_TEXT);
    const { records } = await account.request<{ records: unknown[] }>('GET', '/notes');
    assert.equal(records.length, 1);
  });

  it('keeps the session after wrong credentials', async () => {
    const { email } = await harness.createAccount();
    const phone = await harness.addDevice(email);
    const body = { currentPassword: 'not the password', newPassword: 'another long password' };

    await assert.rejects(phone.session.api.post('/auth/password', { body }), {
      code: 'invalid_credentials',
    });

    await phone.sync();
  });

  async function startTwoFactorSignIn() {
    const { email, request } = await harness.createAccount();
    const { secret } = await request<{ secret: string }>('POST', '/auth/2fa/setup');
    const { recoveryCodes } = await request<{ recoveryCodes: string[] }>(
      'POST',
      '/auth/2fa/enable',
      { password: TEST_PASSWORD, code: new TOTP({ secret }).generate() },
    );
    const phone = await harness.startDevice();
    const { challengeToken } = await phone.manager.signIn({ email, password: TEST_PASSWORD });
    assert.ok(challengeToken);
    return { phone, challengeToken, code: recoveryCodes[0]! };
  }

  it('stores no session after the password and a wrong two-factor code', async () => {
    const { phone, challengeToken } = await startTwoFactorSignIn();

    await assert.rejects(phone.manager.verifyTwoFactor({ challengeToken, code: 'wrong' }));

    assert.equal(phone.manager.state.get().status, 'signedOut');
    assert.equal(await phone.platform.tokenStorage.getToken(), null);
  });

  it('stays signed in after a two-factor code and a restart', async () => {
    const { phone, challengeToken, code } = await startTwoFactorSignIn();

    await phone.manager.verifyTwoFactor({ challengeToken, code });
    await phone.restart();

    assert.equal(await phone.session.sync.syncNow(), true);
  });

  it('counts what a sign-out would lose', async () => {
    const { phone } = await startPhoneWithBacklog();
    assert.deepEqual(await phone.session.prepareSignOut(), {
      recordCount: 1,
      recordingCount: 1,
      draftCount: 1,
    });
  });

  it('syncs before it counts', async () => {
    const { phone } = await startPhoneWithBacklog();
    phone.setOnline(true);
    assert.deepEqual(await phone.session.prepareSignOut(), {
      recordCount: 0,
      recordingCount: 0,
      draftCount: 1,
    });
  });

  it('revokes the session on the server at sign-out', async () => {
    const account = await harness.createAccount();
    const phone = await harness.addDevice(account.email);

    await phone.manager.signOut(phone.session);

    await waitUntil('one session is left', async () => {
      const { sessions } = await account.request<{ sessions: unknown[] }>('GET', '/auth/sessions');
      return sessions.length === 1;
    });
  });

  async function signOutOffline() {
    const account = await harness.createAccount();
    const phone = await harness.addDevice(account.email);
    phone.setOnline(false);
    phone.proxy.selectFault = () => 'dropRequest';
    await phone.manager.signOut(phone.session);
    await phone.restart();
    phone.proxy.selectFault = () => null;
    const waitUntilRevoked = () =>
      waitUntil('only the account’s first session is left', async () => {
        const body = await account.request<{ sessions: unknown[] }>('GET', '/auth/sessions');
        return body.sessions.length === 1;
      });
    return { phone, waitUntilRevoked };
  }

  it('revokes a session that was signed out offline on reconnect', async () => {
    const { phone, waitUntilRevoked } = await signOutOffline();

    phone.setOnline(true);

    await waitUntilRevoked();
    await waitUntil('the token is removed', async () => {
      return (await phone.platform.tokenStorage.getToken()) === null;
    });
  });

  it('revokes a session that was signed out offline at the next sign-in', async () => {
    const { phone, waitUntilRevoked } = await signOutOffline();

    await phone.signIn((await harness.createAccount()).email);

    await waitUntilRevoked();
    await phone.sync();
  });

  it('removes the exports of a user whose token was lost when another signs in', async () => {
    const { phone } = await startPhoneWithBacklog();
    const { exportFiles, tokenStorage, fileSystem } = phone.platform;
    const file = await exportFiles.writeText({ name: 'a.csv', mimeType: 'text/csv' }, 'mood');
    await tokenStorage.removeToken();
    await phone.restart();

    await phone.signIn((await harness.createAccount()).email);

    assert.ok(!fileSystem.has(file.uri));
  });

  it('clears the phone when the account is deleted on another device', async () => {
    const account = await harness.createAccount({ journal: { notes: [buildNote(DATE)] } });
    const phone = await harness.addDevice(account.email);

    await account.request('DELETE', '/account');

    await phone.waitUntilSignedOut();
    await waitUntil('the store is empty', async () => {
      return (await listStoredKeys(phone, account.id)).length === 0;
    });
  });

  it('clears a phone whose session had ended before the account was deleted', async () => {
    const { account, phone } = await startPhoneWithBacklog();
    await account.request('DELETE', '/auth/sessions');
    phone.setOnline(true);
    await phone.waitUntilSignedOut();
    await account.request('DELETE', '/account');

    await phone.restart();

    await waitUntil('the store is empty', async () => {
      return (await listStoredKeys(phone, account.id)).length === 0;
    });
  });

  it('sends the device’s timezone on foreground', async () => {
    const account = await harness.createAccount();
    const phone = await harness.addDevice(account.email);
    phone.platform.appState.setStatus('background');

    phone.timeZone = 'Asia/Tokyo';
    phone.platform.appState.setStatus('active');

    await waitUntil('the profile has the timezone', async () => {
      const user = await account.request<{ timezone: string }>('GET', '/account');
      return user.timezone === 'Asia/Tokyo';
    });
  });
});
