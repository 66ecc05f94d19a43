import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createContext } from '../server/src/core/context';
import { readSettings } from '../server/src/core/settings';
import { grantAdmin } from '../server/src/features/admin/grantAdmin';

async function makeAdmin([projectId, email, ...extra]: string[]): Promise<string> {
  if (!projectId || !email?.includes('@') || extra.length > 0)
    throw new Error('Usage: npx tsx scripts/makeAdmin.ts <project id> <email>');
  const app = initializeApp({ projectId });
  const context = createContext({ app, ports: {}, settings: readSettings(process.env) });
  const outcome = await grantAdmin(context, email).finally(() => deleteApp(app));
  if (outcome === 'noAccount')
    throw new Error(`No account has the confirmed address ${email}. Sign up in the app first.`);
  return `${email} ${outcome === 'granted' ? 'is now' : 'was already'} an admin. The console is at /admin.`;
}

makeAdmin(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
