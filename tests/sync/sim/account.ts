import { DAY, HOUR, MINUTE } from '@flashcard-quiz/core/time';
import { isDeepStrictEqual } from 'node:util';
import { contentOf } from '../content';
import { SimulatedDevice } from './device';
import { createDice } from './dice';
import { Oracle } from './oracle';
import { openServer } from './server';
import { createStudent } from './student';

const STEPS = 70;
const SETTLING_ROUNDS = 6;

/** A few months of one account on three devices, then calm, then the verdict. */
export async function simulateAccount(db, seed: string, wholeRow: boolean, count) {
  const dice = createDice(seed);
  const oracle = new Oracle();
  const world: any = { dice, oracle, count, userId: dice.id(), now: Date.UTC(2027, 0, 4) };
  world.server = await openServer(db, world.userId, () => world.now);
  const devices = [];
  for (let made = 0; made < 3; made++) devices.push(await new SimulatedDevice(world).open());

  await live(world, devices, createStudent(world, wholeRow));
  const findings = await judge(world, devices);
  for (const device of devices) await device.close();
  await world.server.close();
  return findings;
}

async function live(world, devices, student) {
  const { dice, oracle, server, count } = world;
  for (const device of devices) device.setClockWrong();
  for (const add of [student.addDeck, dice.chance(0.3) ? student.addLecture : student.addDeck]) {
    world.now += MINUTE;
    await add(devices[0]);
  }
  await devices[0].sync();
  world.faulty = true;
  for (const device of devices.slice(1)) await device.sync();

  const invalidAt = dice.between(0, STEPS - 1);
  const backupAt = dice.chance(0.5) ? dice.between(0, STEPS - 26) : Infinity;
  const restoreAt = backupAt + dice.between(1, 25);
  let restores = [];

  for (let step = 0; step < STEPS; step++) {
    const device = dice.pick(devices);
    world.now += dice.between(MINUTE, 3 * HOUR);
    if (dice.chance(0.1)) {
      world.now += dice.between(3 * DAY, 25 * DAY);
      const purged = await server.purge();
      oracle.purged(purged, world.now);
      if (purged.length > 0) count('purges');
    }
    if (step === backupAt) restores = [await server.backUp(), oracle.backedUp()];
    if (step === restoreAt && count('restores')) for (const restore of restores) await restore();
    if (step === invalidAt && count('invalidChanges')) await student.queueInvalidChange(device);
    if (dice.chance(0.04) && count('clockChanges')) device.setClockWrong();
    if (world.now >= device.offlineUntil && dice.chance(0.08) && count('offlineSpells')) {
      device.offlineUntil = world.now + dice.pick([dice.between(HOUR, 45 * DAY), 45 * DAY]);
    }
    if (dice.chance(device.signedIn ? 0.02 : 0.3)) {
      if (device.signedIn) count('signOuts');
      device.signedIn = !device.signedIn;
      await device.client.close();
      await device.open();
    }

    await student.edit(device);
    world.now += MINUTE;
    if (dice.chance(0.45)) await dice.pick(devices).sync();
  }
}

async function judge(world, devices) {
  world.faulty = false;
  for (const device of devices) Object.assign(device, { offlineUntil: 0, signedIn: true });

  let contents = [];
  const agree = () => contents.every((content) => isDeepStrictEqual(content, contents[0]));
  for (let round = 0; round < SETTLING_ROUNDS && (round < 2 || !agree()); round++) {
    for (const device of devices) {
      world.now += MINUTE;
      await device.sync();
    }
    contents = await Promise.all(devices.map(({ client }) => contentOf(client)));
  }

  const newcomer = await new SimulatedDevice(world).open();
  await newcomer.sync();
  const onServer = await contentOf(newcomer.client);
  await newcomer.close();

  const refusals = await Promise.all(devices.map(({ client }) => client.sync.refusals()));
  const listed = refusals.flat().flatMap(({ text }) => Object.values(text));
  const findings = world.oracle.judge(onServer, listed);
  if (onServer.deck.some(({ title }) => title === 'Recovered')) world.count('recoveries');
  contents.forEach((content, index) => {
    const differing = Object.keys(content).filter(
      (table) => !isDeepStrictEqual(content[table], onServer[table]),
    );
    if (devices[index].client.sync.status().waiting > 0) differing.push('outbox');
    if (differing.length > 0)
      findings.push({ kind: 'diverged', what: `device ${index}: ${differing}` });
  });
  return findings;
}
