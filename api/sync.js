import { AppState } from 'react-native';
import { watchClock } from '../platform/clock';
import { entitlementAge, signedInAccount } from '../utils/account/access';
import { nextDeletion } from '../utils/account/deletions';
import { finishDeletion } from '../utils/operations/deletions';
import { closeAbandonedSheets } from '../utils/operations/insights';
import { addDueReviews, weeksToReview } from '../utils/operations/reviews';
import { recordsAsOf } from '../utils/records/asOf';
import { COACH_REQUESTS } from '../utils/requests';
import { nextRequest } from '../utils/requests/queue';
import { ask } from './ask';
import { NO_CONTENT } from './client';
import { watchConnection } from './connection';
import { createLane } from './lane';

const ENTITLEMENT_REFRESH_MS = 60 * 60_000;
const ENTITLEMENT_JOB = { id: 'entitlement' };
const REVOKING_JOB = { id: 'revoking' };

/**
 * Does a signed-in user's work with the backend until the result is called: the entitlement,
 * deletions, and each type of coach request in its own order, so that reviews never hold up a chat.
 * It also has old tokens revoked, which is all that it does with no `userId`.
 * `onStatus` hears `{ isOnline, stalled }`, where `stalled` names the lanes that cannot go on.
 */
export function startSync({ store, session, checkEntitlement, userId, onStatus }) {
  const records = () => store.getState().records;
  let isStopped = false;
  let isOnline = false;
  let stalled = [];
  let wantsEntitlement = true;
  let wantsRevoking = true;

  const isSignedIn = () =>
    !isStopped && Boolean(userId) && signedInAccount(records())?.id === userId;
  const lane = (name, next, perform) =>
    createLane(`sync:${name}`, {
      next: () => (isOnline && !isStopped ? next() : null),
      perform,
      onStall(isStalled) {
        stalled = isStalled ? [...stalled, name] : stalled.filter((other) => other !== name);
        if (!isStopped) onStatus({ isOnline, stalled });
      },
    });
  const userLane = (name, next, perform) =>
    lane(name, () => (isSignedIn() ? next() : null), perform);

  async function revokeTokens(_job, signal) {
    await session.revokeRetired(signal);
    wantsRevoking = false;
  }

  function entitlementJob() {
    const age = entitlementAge(signedInAccount(records()), Date.now());
    return wantsEntitlement || age >= ENTITLEMENT_REFRESH_MS ? ENTITLEMENT_JOB : null;
  }

  async function refreshEntitlement(_job, signal) {
    await checkEntitlement(userId, signal);
    wantsEntitlement = false;
  }

  async function deleteHistory({ id, habitId, before }, signal) {
    const options = { params: { habitId, before }, signal, ...NO_CONTENT };
    await session.callAs(userId, 'DELETE', '/ai-history', options);
    await store.run(finishDeletion, { id });
  }

  const lanes = [
    lane('tokens', () => (wantsRevoking ? REVOKING_JOB : null), revokeTokens),
    userLane('entitlement', entitlementJob, refreshEntitlement),
    userLane('deletions', () => nextDeletion(records(), userId), deleteHistory),
    ...Object.keys(COACH_REQUESTS).map((type) =>
      userLane(
        type,
        () => nextRequest(recordsAsOf(records(), Date.now()), { userId, type }, Date.now()),
        (request, signal) => ask({ store, session, checkEntitlement }, request, signal),
      ),
    ),
  ];

  // What cannot be stored now is still due the next time.
  const catchUp = (operation) => store.run(operation).catch(() => {});

  function update() {
    if (isSignedIn() && weeksToReview(records(), Date.now()).length > 0) catchUp(addDueReviews);
    lanes.forEach((each) => each.update());
  }

  function tryAtOnce() {
    wantsEntitlement = true;
    wantsRevoking = true;
    lanes.forEach((each) => each.hurry());
    update();
  }

  function followConnection(isConnected) {
    onStatus({ isOnline: isConnected, stalled });
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    tryAtOnce();
  }

  catchUp(closeAbandonedSheets);
  const resume = AppState.addEventListener('change', (state) => state === 'active' && tryAtOnce());
  const watches = [store.subscribe(update), watchClock(update), watchConnection(followConnection)];
  update();

  return () => {
    isStopped = true;
    resume.remove();
    watches.forEach((stop) => stop());
    update();
  };
}
