import { createSeededRandom } from '../../scripts/seededRandom';
import { getSum } from '../../src/lib/math';
import { pickRandom } from '../../src/lib/random';
import { queueBestScore, recordScore } from '../../src/store/scores';
import { FaultyNetwork } from './FaultyNetwork';
import { createSyncedDevice, listCloudItemIds, restoreOnNewDevice } from './TestDevice';

const SEED_COUNT = 60;
const STEP_COUNT = 250;
const SETTLE_ROUND_COUNT = 6;

/** Plays random steps on two devices, then ends the faults and syncs until nothing changes. */
async function simulateDevices(seed: number, hasServerRestores: boolean) {
  const random = createSeededRandom(seed);
  const { backend: server, device: firstDevice } = await createSyncedDevice();
  const devices = [firstDevice, await restoreOnNewDevice(server)];
  const network = new FaultyNetwork(server, random);
  const connections = new Map();
  const result = {
    server,
    devices,
    /** Every collected item that no answer to a conflict has given up. */
    expectedItemIds: new Set(firstDevice.listItemIds()),
    /** The last score that each device queued. An earlier one may be superseded in the queue. */
    expectedScoreIds: new Map(),
    conflictCount: 0,
    selfConflictCount: 0,
  };
  let sequenceNumber = 0;
  let restoreSaves = server.backUpSaves();

  async function restartApp(device) {
    connections.get(device)?.closeConnection();
    connections.set(device, network.openConnection());
    device.services.backend = connections.get(device).backend;
    await device.restartApp();
    device.sync.requestSync();
  }

  function collectNewItem(device) {
    const itemId = `word:${++sequenceNumber}`;
    device.collectItem(itemId);
    result.expectedItemIds.add(itemId);
  }

  function postNewBest(device) {
    recordScore(device.save, 'kana', ++sequenceNumber);
    queueBestScore(device.save, 'kana');
    result.expectedScoreIds.set(device, device.save.getRecord('scores', 'kana').id);
  }

  function answerConflict(device) {
    const outcome = device.getOutcome();
    if (outcome?.kind !== 'conflict') {
      return;
    }
    result.conflictCount++;
    result.selfConflictCount += Number(
      outcome.cloudSave.deviceId === device.save.getMeta().deviceId,
    );
    const itemIds = {
      device: device.listItemIds(),
      cloud: Object.keys(outcome.snapshot.tables.items),
    };
    const [keptSide, lostSide] = random() < 0.5 ? ['device', 'cloud'] : ['cloud', 'device'];
    itemIds[lostSide]
      .filter(itemId => !itemIds[keptSide].includes(itemId))
      .forEach(itemId => result.expectedItemIds.delete(itemId));
    device.keepSide(keptSide);
  }

  function requestSync(device) {
    device.sync.requestSync();
  }

  function backUpSaves() {
    restoreSaves = server.backUpSaves();
  }

  const steps = [
    restartApp,
    collectNewItem,
    postNewBest,
    device => device.sync.setPlayerIdle(random() < 0.7),
    ...Array(3).fill(requestSync),
    ...Array(6).fill(answerConflict),
    ...Array(20).fill(() => network.deliverRandomMessage()),
    ...(hasServerRestores ? [backUpSaves, () => restoreSaves()] : []),
  ];

  await Promise.all(devices.map(restartApp));
  for (let index = 0; index < STEP_COUNT; index++) {
    await pickRandom(steps, random)(pickRandom(devices, random));
    await flushPromises();
  }

  network.faultRate = 0;
  async function deliverAllMessages() {
    await flushPromises();
    while (network.hasPendingMessages()) {
      network.deliverRandomMessage();
      await flushPromises();
    }
  }
  await deliverAllMessages();
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    const device = devices[round % devices.length];
    await restartApp(device);
    await deliverAllMessages();
    answerConflict(device);
    await deliverAllMessages();
  }
  return result;
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

const faultRuns = [];
const restoreRuns = [];

beforeAll(async () => {
  // With a frozen clock no loop yields to a timer, so a seed always gives the same run.
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
  for (let seed = 0; seed < SEED_COUNT; seed++) {
    faultRuns.push({ seed, ...(await simulateDevices(seed, false)) });
    restoreRuns.push({ seed, ...(await simulateDevices(seed, true)) });
  }
  nowSpy.mockRestore();
});

test('without a server restore, a device never conflicts with its own upload', () => {
  expect(faultRuns.filter(run => run.selfConflictCount > 0).map(run => run.seed)).toEqual([]);
});

describe.each([
  { faults: 'random timeouts, lost responses, 500s and restarts', runs: faultRuns },
  { faults: 'those faults and server restores', runs: restoreRuns },
])('two devices under $faults', ({ runs }) => {
  test('meet conflicts', () => {
    expect(getSum(runs.map(run => run.conflictCount))).toBeGreaterThan(SEED_COUNT);
  });

  test('lose no item without the player’s choice', () => {
    for (const { seed, devices, expectedItemIds } of runs) {
      const lostIds = [...expectedItemIds].filter(id => !devices[0].listItemIds().includes(id));
      expect({ seed, lostIds }).toEqual({ seed, lostIds: [] });
    }
  });

  test('end with the same items as the cloud', async () => {
    for (const { server, devices } of runs) {
      const cloudItemIds = await listCloudItemIds(server);
      expect(devices.map(device => device.listItemIds())).toEqual([cloudItemIds, cloudItemIds]);
    }
  });

  test('post their last queued score', () => {
    for (const { server, expectedScoreIds } of runs) {
      const postedIds = server.scores.map(({ id }) => id);
      expect(postedIds).toEqual(expect.arrayContaining([...expectedScoreIds.values()]));
    }
  });

  test('count no score twice', () => {
    for (const { server } of runs) {
      const postedScores = server.scores.map(({ score }) => score);
      expect(postedScores).toEqual([...new Set(postedScores)]);
    }
  });
});
