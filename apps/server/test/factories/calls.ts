import { randomUUID } from 'node:crypto';
import { createConversation } from './messaging';
import { createUser } from './users';

/** Two users with an accepted conversation. */
export async function createCallParties({ caller = undefined, callee = undefined } = {}) {
  const parties = { caller: caller ?? (await createUser()), callee: callee ?? (await createUser()) };
  await createConversation(parties.caller, parties.callee);
  return parties;
}

export async function createRingingCall({ kind = 'voice', ...users } = {}) {
  const { caller, callee } = await createCallParties(users);
  return { caller, callee, call: await caller.api.startCall({ id: randomUUID(), calleeId: callee.id, kind }) };
}

export async function createConnectedCall(params = {}) {
  const { caller, callee, call } = await createRingingCall(params);
  return { caller, callee, call: await callee.api.answerCall(call.id) };
}
