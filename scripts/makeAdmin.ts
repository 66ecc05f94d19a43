import { deleteApp, initializeApp } from 'firebase-admin/app';
import { parseArgs } from 'node:util';
import { createContext } from '../server/src/core/context';
import { readSettings } from '../server/src/core/settings';
import { setAdminRole } from '../server/src/features/admin/setAdminRole';

async function main(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  const [projectId, email] = positionals;
  if (!projectId || !email?.includes('@') || positionals.length > 2)
    throw new Error('Usage: npx tsx scripts/makeAdmin.ts <project id> <email> [--revoke]');
  const isAdmin = !values.revoke;

  const app = initializeApp({ projectId });
  const context = createContext({ app, ports: {}, settings: readSettings(process.env) });
  const outcome = await setAdminRole(context, { email, isAdmin }).finally(() => deleteApp(app));
  if (outcome === 'noAccount')
    throw new Error(`No account has the confirmed address ${email}. Sign up in the app first.`);
  if (outcome === 'unchanged') return `${email} was ${isAdmin ? 'already' : 'not'} an admin.`;
  return isAdmin
    ? `${email} is now an admin. The console is at /admin.`
    : `${email} is no longer an admin.`;
}

main().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
