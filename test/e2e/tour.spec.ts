import { api } from '@chatpace/contract';
import { sql } from 'kysely';
import { fillDemo } from '../../dev/server/demo';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, choice, field, goBack, goOffline, hold, message, openTab, row, sheet, text } from './support/moves';

const LONG_NAMES = sql`
  update users set display_name = rpad(display_name || ' ', 40, 'Wolfeschlegelsteinhausen');
  update crews set name = rpad(name, 60, ' and Wednesday Morning Coffee Club');
  update runs set title = rpad(title, 80, ' by way of the old waterworks'), pace_note = rpad(pace_note, 60, ' and then slower');
  update spots set name = rpad(name, 60, ' behind the memorial fountain');
  update races set name = rpad(name, 60, ' 국제 마라톤 대회');
`;

const LOOKS = [
  { name: 'light at 430 px', colorScheme: 'light', viewport: { width: 430, height: 860 } },
  { name: 'dark at 320 px with long names', colorScheme: 'dark', viewport: { width: 320, height: 640 }, long: true },
];

/** Opens a screen or a sheet, inspects it and whatever `within` opens from it, and comes back. */
async function visit(control, name, within = undefined) {
  const page = control.page();
  await control.click();
  await inspect(page, name);
  await within?.();
  await button(page, 'Close').or(button(page, 'Back')).click();
}

async function visitTab(page, tab, name = tab) {
  await openTab(page, tab);
  await inspect(page, name);
}

for (const { name: look, long, ...settings } of LOOKS) {
  async function demoOwner(world) {
    await fillDemo(world.ctx);
    const maya = await world.person('Maya Okafor', { email: 'maya@demo.test' });
    if (long) await LONG_NAMES.execute(world.db);
    return maya;
  }

  test(`a crew's screens, ${look}`, async ({ phoneOf, world }) => {
    test.slow();
    const page = await phoneOf(await demoOwner(world), settings);
    await row(page, 'Eastbank').click();
    await inspect(page, 'Board');
    await visit(button(page, 'New run'), 'New run', () => visit(row(page, 'Spot:'), 'Spot picker'));
    await visit(row(page, 'Bridge loop'), 'Run', async () => {
      await button(page, 'More').click();
      await inspect(page, 'Run menu');
      await visit(row(sheet(page), 'Cancel run'), 'Cancel run');
      await visitTab(page, 'Thread');
      await hold(message(page, 'In if my calf behaves'));
      await visit(button(page, 'More emoji'), 'Message sheet');
    });
    await visitTab(page, 'Chat');
    await visit(button(page, 'Send a GIF'), 'GIFs');
    await visitTab(page, 'Races');
    await visitTab(page, 'Spots');
    await visit(button(page, 'Add a spot'), 'Add a spot');
    await visitTab(page, 'Members');
    await visit(row(page, /^Dae-ho/), 'Person');
    await visitTab(page, 'Past runs');
    await visit(row(page, 'Sunrise summit'), 'Past run', async () => {
      await visitTab(page, 'Photos');
      await visit(row(page, 'Photo from Priya'), 'Photo');
    });
    await goOffline(page);
    await visitTab(page, 'Board', 'Board offline');
  });

  test(`settings and the outer tabs, ${look}`, async ({ phoneOf, world }) => {
    test.slow();
    const page = await phoneOf(await demoOwner(world), settings);
    await row(page, 'Eastbank').click();
    await visit(button(page, 'Crew settings'), 'Settings', async () => {
      await choice(page, 'Public').click();
      await inspect(page, 'Going public');
      await button(page, 'Make it public').click();
      await expect(choice(page, 'Public')).toBeChecked();
      await inspect(page, 'Settings when public');
      for (const name of ['Page address', 'QR code', 'Crew details', 'Manage members', 'Mute', 'Delete crew'])
        await visit(row(page, name), name);
    });
    await goBack(page);
    await inspect(page, 'Crews');
    await visitTab(page, 'Races');
    await visit(row(page, /bib, Rose City/), 'Race', async () => {
      await button(page, 'More').click();
      await visit(row(sheet(page), 'Edit race'), 'Edit race');
      await visit(row(page, 'Your status'), 'Race status');
    });
    await visitTab(page, 'Messages');
    await visit(row(page, /^Jo/), 'Direct messages');
    await visit(button(page, 'New message'), 'New message');
    await visitTab(page, 'Profile');
    for (const name of ['Your name', 'Time zone', 'Mutes', 'Blocked people', 'Sign out', 'Delete account'])
      await visit(row(page, name), name);
  });

  test(`a new account's screens, ${look}`, async ({ phoneOf, world }) => {
    test.slow();
    const page = await phoneOf(null, settings);
    await field(page, 'Email').fill('noor@chatpace.test');
    await inspect(page, 'Welcome');
    await button(page, 'Email me a code').click();
    await field(page, 'Code').fill('123');
    await inspect(page, 'Code');
    await field(page, 'Code').fill(world.mailbox.codeFor('noor@chatpace.test'));
    await field(page, 'Your name').fill('Noor');
    await inspect(page, 'Name');
    await button(page, 'Continue').click();
    await visitTab(page, 'Messages');
    await visitTab(page, 'Crews');
    await visit(button(page, 'Join by link'), 'Join by link');
    await button(page, 'Create crew').click();
    await field(page, 'Crew name').fill('Dawn Patrol');
    await choice(page, 'Public').click();
    await inspect(page, 'Create crew');
    await button(page, 'Create crew').click();
    await button(page, 'Make it public').click();
    for (const tab of ['Board', 'Chat', 'Spots', 'Races']) await visitTab(page, tab);
    await visit(button(page, 'Add race'), 'Add race', async () => {
      await button(page, 'Fill it in myself').click();
      await button(page, 'Save race').click();
      await inspect(page, 'Race form with errors');
    });

    await openTab(page, 'Members');
    page.link.loseAnswers();
    await visitTab(page, 'Past runs', 'Loading');
    page.link.down();
    await expect(text(page, 'Couldn’t load this.')).toBeVisible();
    await inspect(page, 'Failed');
  });

  test(`the web pages, ${look}`, async ({ browser, world }) => {
    const [own, open] = await (await demoOwner(world)).call(api.listCrews);
    const page = await (await browser.newContext(settings)).newPage();
    const paths = {
      Front: '/',
      Crew: `/c/${open.slug}`,
      Invite: `/i/${own.inviteCode}`,
      Ended: '/i/NONE',
      Run: '/r/any',
      Privacy: '/privacy',
      Terms: '/terms',
      Delete: '/delete-account',
    };
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(world.url + path);
      await inspect(page, name);
    }
    await page.context().close();
  });
}
