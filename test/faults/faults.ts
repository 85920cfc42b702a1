import { setTimeout as sleep } from 'node:timers/promises';
import { onLaunch } from './cast';

async function cut({ link }, ms = 0) {
  link.down();
  await sleep(ms);
  link.up();
}

async function dropAnswers(phone, ms) {
  phone.link.loseAnswers();
  await sleep(ms);
  await cut(phone);
}

async function delayAnswers({ link }, ms) {
  link.lag(() => Math.random() * 300);
  await sleep(2 * ms);
  link.lag(undefined);
}

/** The phone gives up on its requests, sends them again and goes on. Then the first copies arrive. */
async function deliverLate(phone, ms) {
  phone.link.holdRequests();
  await sleep(ms);
  await cut(phone);
  await sleep(1000 + ms);
  await phone.link.deliverHeld();
}

const relaunchAfter = (end) => async (phone, ms, ledger) => {
  phone.closed = true;
  await phone[end]();
  await sleep(ms);
  await phone.start();
  onLaunch(phone, ledger);
  phone.closed = false;
};

async function killServer(server) {
  await server.kill();
  await server.start();
}

/** `[weight, what it strikes, fault]` */
const FAULTS = {
  'connections cut': [4, 'phones', cut],
  'answers dropped': [4, 'phones', dropAnswers],
  'answers delayed': [4, 'phones', delayAnswers],
  'requests delivered late': [4, 'phones', deliverLate],
  'app restarted': [2, 'phones', relaunchAfter('stop')],
  'app killed': [3, 'phones', relaunchAfter('kill')],
  'server killed': [1, 'servers', killServer],
  'LISTEN ended': [1, 'servers', (server) => server.endConnections('^(listen|select$)')],
  'pool ended': [1, 'servers', (server) => server.endConnections('^(?!listen|select$)')],
  'all database connections ended': [1, 'servers', (server) => server.endConnections('')],
};

/** Starts a fault, and returns its name. Each kind comes once before any comes at random. */
export function strike(stage, number) {
  const { dice, meanwhile, ledger, phones } = stage;
  const name = Object.keys(FAULTS)[number] ?? dice.weighted(FAULTS);
  const [, targets, fault] = FAULTS[name];
  const [target, ms] = [dice.pick(stage[targets]), dice.below(1000)];
  return (
    phones.filter(({ closed }) => !closed).length > 1 && meanwhile(target, () => fault(target, ms, ledger)) && name
  );
}
