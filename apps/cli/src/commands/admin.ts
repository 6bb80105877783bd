import { Command } from 'commander';

async function admin(words: string[]): Promise<void> {
  const { adminTasks, readConfig, runAdmin } = await import('@gallery/server');
  const tasks = new Command('tethered-gallery admin').description('They work while the server runs, too.');
  for (const { name, args, summary } of adminTasks) {
    const command = tasks.command([name, ...args].join(' ')).description(summary);
    command.action(async () => console.log(await runAdmin(readConfig(process.env), { name, args: command.args })));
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
