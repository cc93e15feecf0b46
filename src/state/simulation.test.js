import fc from 'fast-check';
import { aSession } from '@core/testing/sampleRecords';
import { deleteSession, loadSession, saveSession } from '.';
import { OFFLINE, startPhone, withRealServer } from './testing/phone';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 4) }, (_, index) => index + 1);
const STEPS = 300;
const YEAR_MS = 365 * 24 * 3600_000;
const server = withRealServer();

function chanceFrom(seed) {
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 20_000 });
  let drawn = 0;
  const below = (limit) => draws[drawn++ % draws.length] % limit;
  return { below, pick: (items) => items[below(items.length)] };
}

/** Drops requests, drops answers, and delivers old requests again. */
function badLink({ below, pick }) {
  const earlier = [];
  return async (call) => {
    earlier.push(call);
    if (below(4) === 0) await server.call(pick(earlier));
    if (below(5) === 0) return OFFLINE;
    const answer = await server.call(call);
    return below(5) === 0 ? OFFLINE : answer;
  };
}

/** What athletes do and what befalls their phones. `story` keeps what was written, replaced and deleted. */
function eventsOf({ below, pick }, story) {
  function write(phone, id) {
    const note = `edit ${story.written.length}`;
    story.written.push({ id, note });
    phone.dispatch(saveSession(aSession(id, `2025-0${1 + below(4)}-15`, { note })));
  }
  async function withSome(phone, change) {
    const seen = await phone.dispatch(loadSession(pick(story.written)?.id));
    if (!seen) return;
    story.replaced.add(seen.note);
    await change(seen.id);
  }

  const log = (phone) => write(phone, `S${story.written.length}`);
  const edit = (phone) => withSome(phone, (id) => write(phone, id));
  const sync = (phone) => phone.sync();
  const remove = (phone) =>
    withSome(phone, async (id) => {
      await phone.dispatch(deleteSession(id));
      if (below(3) > 0) return story.deleted.add(id);
      await phone.sync();
      story.undone.add(id);
      write(phone, id);
    });
  const moveClock = (phone) => (phone.clockErrorMs = (below(21) - 10) * YEAR_MS);
  const toggleNetwork = (phone) => phone.network.setOnline(below(3) > 0);

  async function killDuringSync(phone) {
    await phone.flush();
    phone.keyValue.limitWrites(below(8));
    await phone.sync();
    await phone.restart();
    phone.keyValue.limitWrites(Infinity);
  }
  return [log, log, edit, edit, edit, edit, remove, sync, sync, moveClock, toggleNetwork, killDuringSync];
}

test.each(SEEDS)('three phones on bad links with wrong clocks converge and lose nothing (seed %d)', async (seed) => {
  const account = await server.register();
  const phones = [];
  for (const clockErrorMs of [0, 3 * YEAR_MS, -YEAR_MS])
    phones.push(await startPhone(server, account, { clockErrorMs }));
  phones.forEach((phone, index) => (phone.link = badLink(chanceFrom(seed * 10 + index))));
  const chance = chanceFrom(seed);
  const story = { written: [], replaced: new Set(), deleted: new Set(), undone: new Set() };
  const events = eventsOf(chance, story);
  for (let step = 0; step < STEPS; step++) await chance.pick(events)(chance.pick(phones));

  for (const phone of [...phones, ...phones]) {
    phone.link = server.call;
    phone.network.setOnline(true);
    expect(await phone.sync()).toBe(true);
  }
  const { sessions } = await (await startPhone(server, account)).everything();
  for (const phone of phones) {
    expect((await phone.everything()).sessions).toEqual(sessions);
    await phone.flush();
    await phone.restart();
    expect((await phone.everything()).sessions).toEqual(sessions);
    expect(phone.state().queue.records.session).toBe(0);
  }

  const kept = sessions.map(({ id }) => id);
  const ids = [...new Set(story.written.map(({ id }) => id))];
  expect(story.deleted.size * story.undone.size).toBeGreaterThan(0);
  expect(ids.filter((id) => !story.deleted.has(id) && !kept.includes(id))).toEqual([]);
  expect(kept.filter((id) => story.deleted.has(id) && !story.undone.has(id))).toEqual([]);
  expect(sessions.filter(({ note }) => story.replaced.has(note))).toEqual([]);
});
