import { Command } from 'commander';
import { drawQrCode } from '../qr-code';

async function admin(words: string[]): Promise<void> {
  const { adminTasks, readConfig, runAdmin } = await import('@gallery/server');
  const tasks = new Command('tethered-gallery admin').description('They work while the server runs, too.');
  for (const { name, args, summary, endsWithLink } of adminTasks) {
    const command = tasks.command([name, ...args].join(' ')).description(summary);
    command.action(async () => {
      const output = await runAdmin(readConfig(process.env), { name, args: command.args });
      console.log(output);
      if (endsWithLink) console.log(await drawQrCode(output.split('\n').at(-1)!));
    });
  }
  await tasks.parseAsync(words, { from: 'user' });
}

/** The server's features declare the tasks, so they are parsed only once the server has been loaded. */
export function addAdminCommand(program: Command): void {
  program
    .command('admin')
    .description("the operator's tasks, such as plans and passwords; `admin --help` lists them")
    .argument('[task...]')
    .helpOption(false)
    .allowUnknownOption()
    .action(admin);
}
